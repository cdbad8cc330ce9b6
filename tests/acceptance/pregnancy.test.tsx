import { screen, waitFor } from '@testing-library/react-native';
import { formatDate } from '@/src/i18n/format';
import { choose, familyOn } from '../support/family';
import { closeApp, setOnline, tap, type } from '../support/phone';

async function startPregnancy(lmpDate) {
  await tap('Start a pregnancy');
  await choose('First day of your last period', lmpDate);
  await tap('Start following');
}

test('a last period 70 days ago shows week 10, and a due date 280 days after it', async () => {
  const family = await familyOn('2027-01-07');
  await family.open('/pregnancy');

  await startPregnancy('2026-10-29');

  expect(await screen.findByLabelText('Week 10, day 0')).toBeOnTheScreen();
  expect(screen.getByText(formatDate('2027-08-05'))).toBeOnTheScreen();
});

test('a whole story entered offline, from pregnancy to growth entry, appears on a second phone', async () => {
  const family = await familyOn('2027-01-07');
  const { device } = await family.open('/pregnancy');
  await setOnline(device, false);

  await startPregnancy('2026-04-01');
  await tap('Log a visit');
  await choose('Date', '2026-12-23');
  await type('Upper pressure', '118');
  await type('Lower pressure', '76');
  await type('Weight', '72,4');
  await tap('Save visit');
  await tap('Record the birth');
  await type('Name', 'Mateo');
  await tap('Boy');
  await choose('Date of birth', '2026-12-28');
  await type('Birth weight', '3.3');
  await tap('Save the birth');
  await tap(/^Mateo/);
  await tap('Add a measurement');
  await type('Weight', '3.55');
  await tap('BCG (tuberculosis)');
  await tap('Save measurement');
  await screen.findByText('3.55');

  await setOnline(device, true);
  await waitFor(async () => expect(await family.stored('/growth-entries')).toHaveLength(1));
  await closeApp();
  await family.open('/pregnancy');

  await tap(/\d{4} to /);
  expect(await screen.findByText('72.4 kg · 118/76')).toBeOnTheScreen();
  await tap(/^Mateo/);
  expect(await screen.findByText('3.55')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^BCG/ })).toHaveTextContent(/Given/);
});
