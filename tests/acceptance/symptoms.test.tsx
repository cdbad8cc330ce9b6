import { screen } from '@testing-library/react-native';
import { tap } from '../support/phone';
import { searchAndChoose, startCheck } from '../support/symptom-check';

async function checkChestPain() {
  await startCheck();
  await tap('Continue');
  await searchAndChoose('my chest hurts', 'Chest pain');
  await tap('See what to do');
  await screen.findByText('What you told us');
}

describe('a symptom check with chest pain', () => {
  test('shows an emergency, with the ambulance button', async () => {
    await checkChestPain();

    expect(screen.getByText('Get emergency care now')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call ambulance' })).toBeOnTheScreen();
  });

  test('is saved in the history', async () => {
    await checkChestPain();

    await tap('Back');

    expect(await screen.findByRole('button', { name: /Chest pain/ })).toHaveTextContent(/Emergency/);
  });
});
