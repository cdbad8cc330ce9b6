import { DAY_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { formatPatientCode } from '@halewise/core/users/patient-code';
import { describe, expect, test } from 'vitest';
import { givenRecord, lookUp, newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const WRONG_DATE = { birthDate: '1971-01-01' };

const givenPeople = async () => ({ staff: await newStaff(server), patient: await server.newUser() });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

test('a code in lower case, with its space, finds the patient and tells only their name', async () => {
  const { staff, patient } = await givenPeople();

  const { body } = await lookUp(staff, patient, { code: formatPatientCode(patient.user.patientCode).toLowerCase() });

  expect(body).toEqual({ lookUpId: expect.any(String), name: 'Ana Test' });
});

test('a mistyped code is caught by its check character', async () => {
  const { staff, patient } = await givenPeople();

  const { body } = await lookUp(staff, patient, { code: '2222 2223' });

  expect(body.fields).toEqual({ code: 'That is not a patient ID code. Check each of the eight characters.' });
});

test("a wrong birth date is answered like a code that is nobody's", async () => {
  const { staff, patient } = await givenPeople();

  const [wrongDate, nobodys] = [
    await lookUp(staff, patient, WRONG_DATE),
    await lookUp(staff, patient, { code: '22222222' }),
  ];

  expect([wrongDate.status, wrongDate.body]).toEqual([404, nobodys.body]);
});

describe('a renewed code', () => {
  test('ends the old one', async () => {
    const { staff, patient } = await givenPeople();

    await patient.post('/me/patient-code');

    expect((await lookUp(staff, patient)).status).toBe(404);
  });

  test('finds the patient', async () => {
    const { staff, patient } = await givenPeople();

    const { body: user } = await patient.post('/me/patient-code');

    expect((await lookUp(staff, { user })).status).toBe(200);
  });
});

describe('limits', () => {
  test('of many birth dates guessed at once, five are tried', async () => {
    const { staff, patient } = await givenPeople();

    const answers = await times(12, () => lookUp(staff, patient, WRONG_DATE));

    expect(answers.filter(({ status }) => status === 404)).toHaveLength(5);
  });

  test.each([
    ['a minute', 429, MINUTE_MS],
    ['a day', 200, DAY_MS],
  ])('%s after five wrong dates, the right one gets %i', async (_wait, status, waitMs) => {
    const { staff, patient } = await givenPeople();
    await times(5, () => lookUp(staff, patient, WRONG_DATE));

    server.passTime(waitMs);

    expect((await lookUp(staff, patient)).status).toBe(status);
  });

  test('the 61st look-up in an hour is refused', async () => {
    const { staff, patient } = await givenPeople();
    await times(60, () => lookUp(staff, patient));

    expect((await lookUp(staff, patient)).status).toBe(429);
  });
});

describe('who looked me up', () => {
  test("lists a facility's look-ups, wrong tries and downloads, newest first", async () => {
    const { staff, patient, record } = await givenRecord(server);
    server.passTime(MINUTE_MS);
    await lookUp(staff, patient, WRONG_DATE);
    server.passTime(MINUTE_MS);
    await staff.get(`/files/${record.fileKey}`);

    expect((await patient.get('/me/look-ups')).body.items).toMatchObject([
      { kind: 'download', facilityName: 'Parque Laboratory', recordTitle: 'Full blood count' },
      { kind: 'failed_look_up' },
      { kind: 'look_up' },
    ]);
  });

  test("leaves out the patient's own downloads", async () => {
    const { patient, record } = await givenRecord(server);

    await patient.get(`/files/${record.fileKey}`);

    expect((await patient.get('/me/look-ups')).body.items).toMatchObject([{ kind: 'look_up' }]);
  });

  test('goes on from its cursor', async () => {
    const { staff, patient } = await givenRecord(server);
    server.passTime(MINUTE_MS);
    await lookUp(staff, patient, WRONG_DATE);
    const { body: first } = await patient.get('/me/look-ups?limit=1');

    const { body: second } = await patient.get(`/me/look-ups?limit=1&cursor=${first.nextCursor}`);

    expect(second).toMatchObject({ items: [{ kind: 'look_up' }], nextCursor: null });
  });
});
