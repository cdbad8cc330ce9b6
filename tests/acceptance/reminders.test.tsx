import { screen } from '@testing-library/react-native';
import { returnAt, tap, type } from '../support/phone';
import { at } from '../support/reminders';
import { leaveUntil, openWith } from '../support/reminders-phone';

async function addReminderForEight() {
  const app = await openWith([], { time: '2027-01-04T07:00' });
  await tap('Add a medicine');
  await type('Medicine', 'Metformin');
  await type('Dose', '500 mg');
  await tap('Save reminder');
  await screen.findByText('No doses yet');
  return app;
}

describe('a reminder at 08:00 that is not marked', () => {
  test('is missed at 09:00', async () => {
    const { device } = await addReminderForEight();

    await returnAt(device, at('2027-01-04T09:00'));

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  test('sends a notification at 09:00, after the one at 08:00', async () => {
    const app = await addReminderForEight();

    expect(await leaveUntil(app, '2027-01-04T09:00')).toMatchObject([
      { shownAt: at('2027-01-04T08:00').toISOString(), body: 'Check what is still due: Metformin.' },
      { shownAt: at('2027-01-04T09:00').toISOString(), body: expect.stringContaining('Not marked: Metformin.') },
    ]);
  });

  test('lowers adherence', async () => {
    const { device } = await addReminderForEight();
    await tap(/^Mark taken/);
    await screen.findByText('100%');

    await returnAt(device, at('2027-01-05T09:00'));

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });
});
