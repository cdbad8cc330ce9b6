import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { START, startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

const symptom = (id) => ({ id, durationHours: 4, severity: 'mild' });
const check = (caller, ids, details = {}) =>
  caller.post('/symptom-checks', { age: 36, sex: 'female', symptoms: ids.map(symptom), ...details });
const historyOf = async (caller) => (await caller.get('/symptom-checks')).body.items;

async function patientWith(path, entry) {
  const patient = await server.newUser();
  await patient.post(path, { id: randomUUID(), ...entry });
  return patient;
}
const pregnantPatient = () => patientWith('/pregnancies', { lmpDate: '2026-06-25' });

test.each([
  [{ symptoms: [] }, 'Add at least one symptom.'],
  [{ symptoms: [symptom('smoker')] }, 'Add at least one symptom.'],
  [{ symptoms: [symptom('green_ears')] }, 'We do not know the symptom "green_ears".'],
  [{ symptoms: Array(41).fill(symptom('cough')) }, 'Choose at most 40 symptoms.'],
  [{ age: 200 }, 'Enter an age up to 120 years.'],
])('an unusable check is refused with the reason (%#)', async (details, message) => {
  expect(await check(await server.newUser(), ['cough'], details)).toMatchObject({ status: 400, body: { message } });
});

test('a symptom given twice counts once', async () => {
  const patient = await server.newUser();
  const once = await check(patient, ['cough']);

  expect((await check(patient, ['cough', 'cough'])).body.result).toEqual(once.body.result);
});

test('the search takes account of the age and sex', async () => {
  const patient = await server.newUser();

  const { body } = await patient.get('/symptoms?q=discharge&age=25&sex=male');

  expect(body.items[0].id).toBe('penis_discharge');
});

describe('the history', () => {
  test('is paged from the newest check', async () => {
    const patient = await server.newUser();
    const older = await check(patient, ['cough']);
    server.passTime(1000);
    await check(patient, ['rash']);
    const { nextCursor } = (await patient.get('/symptom-checks?limit=1')).body;

    expect((await patient.get(`/symptom-checks?cursor=${nextCursor}`)).body.items).toEqual([older.body]);
  });

  test('holds a retried check once', async () => {
    const patient = await server.newUser();
    const id = randomUUID();

    await check(patient, ['cough'], { id });
    await check(patient, ['cough'], { id });

    expect(await historyOf(patient)).toHaveLength(1);
  });

  test.each(['get', 'delete'])('answers 404 when another patient tries to %s a check', async (method) => {
    const { body } = await check(await server.newUser(), ['cough']);
    const other = await server.newUser();

    expect((await other[method](`/symptom-checks/${body.id}`)).status).toBe(404);
  });

  test("is not changed by another patient's check with the same id", async () => {
    const patient = await server.newUser();
    const { body } = await check(patient, ['cough']);

    await check(await server.newUser(), ['rash'], { id: body.id });

    expect(await historyOf(patient)).toEqual([body]);
  });
});

describe("the owner's record", () => {
  test('makes a fever in pregnancy an emergency, and is named', async () => {
    const { body } = await check(await pregnantPatient(), ['fever']);

    expect(body).toMatchObject({ result: { urgency: 'emergency' }, used: [{ detail: 'Week 28' }] });
  });

  test.each([{ isForSomeoneElse: true }, { sex: 'male' }, { age: 9 }])('is not used for %j', async (details) => {
    const { body } = await check(await pregnantPatient(), ['fever'], details);

    expect(body).toMatchObject({ result: { urgency: 'self_care' }, used: [], isForSomeoneElse: true });
  });

  test.each([
    [START, 'emergency'],
    ['2027-01-06T09:59:00.000Z', 'self_care'],
  ])('with oxygen of 88 at %s makes a cough %s', async (takenAt, urgency) => {
    const patient = await patientWith('/vitals', { type: 'spo2', value1: 88, unit: '%', takenAt });

    expect((await check(patient, ['cough'])).body.result.urgency).toBe(urgency);
  });

  test('sends a sore nail to a doctor when it holds diabetes', async () => {
    const patient = await patientWith('/health-profiles', { allergies: [], conditions: ['diabetes'] });

    expect((await check(patient, ['sore_nail'])).body.result.urgency).toBe('see_doctor');
  });

  test('rules out ibuprofen when it holds an allergy to aspirin', async () => {
    const allergies = [{ kind: 'ingredient', key: 'aspirin', name: 'Aspirin' }];
    const patient = await patientWith('/health-profiles', { allergies, conditions: [] });

    expect((await check(patient, ['band_headache'])).body.result.advice).toContain('do not use ibuprofen');
  });

  test('makes a blow to the head an emergency when it holds a blood thinner', async () => {
    const reminder = {
      drugName: 'Coumadin',
      dose: '5 mg',
      times: ['18:00'],
      days: [1, 2, 3],
      startDate: '2027-01-01',
      active: true,
      since: '2027-01-01T08:00',
    };

    const { body } = await check(await patientWith('/reminders', reminder), ['head_injury']);

    expect(body).toMatchObject({
      result: { urgency: 'emergency' },
      used: [{ name: 'Takes a blood thinner', detail: 'Coumadin' }],
    });
  });
});
