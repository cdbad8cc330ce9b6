import { expect, test } from 'vitest';
import { aMark, aReminder, keptVersionOf } from '@/tests/support/reminders';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

async function patientWithReminder() {
  const patient = await server.newUser();
  const { body: reminder } = await patient.post('/reminders', aReminder());
  return { patient, reminder };
}

test('times and days are kept in order', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/reminders', aReminder({ times: ['20:00', '08:00'], days: [4, 1, 4] }));

  expect(body).toMatchObject({ times: ['08:00', '20:00'], days: [1, 4] });
});

test.each([
  [{ times: [] }, { times: 'Add at least one time.' }],
  [{ times: ['08:00', '08:00'] }, { times: 'Two of the times are the same.' }],
  [{ times: ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00'] }, { times: 'Choose 6 times at most.' }],
  [{ dailyLimit: 4 }, { times: 'A medicine taken as needed has no times.' }],
  [{ days: [] }, { days: 'Choose at least one day.' }],
  [{ everyDays: 0 }, { everyDays: 'Enter a whole number from 2 to 366.' }],
  [{ endDate: '2027-01-03' }, { endDate: 'The last day cannot be before the first.' }],
  [{ since: '2027-01-04T08:00Z' }, { since: 'Give a local time as YYYY-MM-DDTHH:mm.' }],
  [{ since: '2027-02-30T08:00' }, { since: 'Give a local time as YYYY-MM-DDTHH:mm.' }],
])('a reminder with %j is refused by name', async (details, fields) => {
  const patient = await server.newUser();

  expect(await patient.post('/reminders', aReminder(details))).toMatchObject({ status: 400, body: { fields } });
});

test('of two phones that mark one dose, the later mark stands though it arrives first', async () => {
  const { patient, reminder } = await patientWithReminder();
  const skipped = aMark(reminder, '2027-01-04T08:00', { status: 'skipped' });
  await patient.post('/dose-marks', { ...skipped, status: 'taken', editedAt: '2027-01-06T00:00:00Z' });

  const { body } = await patient.post('/dose-marks', skipped);

  expect(body.status).toBe('taken');
});

test('a dose cannot have been taken later than it was marked', async () => {
  const { patient, reminder } = await patientWithReminder();

  const { body } = await patient.post(
    '/dose-marks',
    aMark(reminder, '2027-01-04T08:00', { actedAt: '2027-01-06T00:00:00Z' }),
  );

  expect(body.fields).toEqual({ actedAt: 'That time is still to come.' });
});

test("nobody can mark a dose of another person's reminder", async () => {
  const { reminder } = await patientWithReminder();
  const other = await server.newUser();

  expect((await other.post('/dose-marks', aMark(reminder, '2027-01-04T08:00'))).status).toBe(404);
});

test.each([
  ['/dose-marks', (reminder) => aMark(reminder, '2027-01-04T08:00')],
  ['/reminder-versions', keptVersionOf],
])('deleting a reminder empties %s', async (path, entryFor) => {
  const { patient, reminder } = await patientWithReminder();
  await patient.post(path, entryFor(reminder));

  await patient.delete(`/reminders/${reminder.id}`);

  expect((await patient.get(path)).body.items).toEqual([]);
});
