import { screen } from '@testing-library/react-native';
import { addToCheck } from '../support/drugs';
import { openApp } from '../support/phone';

beforeEach(() => openApp({ path: '/interactions' }));

test('two medicines with a major entry get a major warning, under the names chosen', async () => {
  await addToCheck('Warfarin', 'Advil');

  expect(await screen.findByRole('heading', { name: 'Warfarin + Advil' })).toBeOnTheScreen();
  expect(screen.getByText('Major')).toBeOnTheScreen();
  expect(screen.getByText(/^Advil contains ibuprofen\./)).toBeOnTheScreen();
});

test('a pair with no entry says that none is known', async () => {
  await addToCheck('Amoxicillin', 'Loratadine');

  expect(await screen.findByText('None known, ask a pharmacist')).toBeOnTheScreen();
});

test.each([
  ['Zocor', 'Simvastatin', /^Same ingredient twice/],
  ['Simvastatin', 'Rosuvastatin', /^Two of the same kind/],
])('%s with %s is a finding: %s', async (one, other, finding) => {
  await addToCheck(one, other);

  expect(await screen.findByText(finding)).toBeOnTheScreen();
  expect(screen.queryByText(/None known/)).toBeNull();
});
