import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { START, startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

const oxygen = (value1, more = {}) => ({ id: randomUUID(), type: 'spo2', value1, unit: '%', takenAt: START, ...more });

test('a reading sent without a level is judged by the server', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/vitals', oxygen(88));

  expect(body.alertLevel).toBe('critical');
});

test('a reading keeps the level that the phone showed', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/vitals', oxygen(88, { alertLevel: 'warn' }));

  expect(body.alertLevel).toBe('warn');
});

test('personal thresholds override the defaults', async () => {
  const patient = await server.newUser();
  await patient.post('/thresholds', { id: randomUUID(), type: 'spo2', critLow: 85, warnLow: 88 });

  const { body } = await patient.post('/vitals', oxygen(88));

  expect(body.alertLevel).toBe('none');
});

test("a child's pulse is judged by age", async () => {
  const child = await server.newUser({ birthDate: '2024-01-01' });

  const { body } = await child.post('/vitals', oxygen(140, { type: 'hr', unit: 'bpm' }));

  expect(body.alertLevel).toBe('none');
});

test('an impossible value is refused by name', async () => {
  const patient = await server.newUser();

  const answer = await patient.post('/vitals', oxygen(120));

  expect(answer).toMatchObject({ status: 400, body: { fields: { value1: 'Oxygen must be between 40 and 100 %.' } } });
});

test('a reading from the future is refused', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/vitals', oxygen(97, { takenAt: '2027-01-08T10:00:00Z' }));

  expect(body.fields).toEqual({ takenAt: 'That time is still to come.' });
});

test('a time with an offset is kept in UTC', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/vitals', oxygen(97, { takenAt: '2027-01-07T06:30:00-03:00' }));

  expect(body.takenAt).toBe('2027-01-07T09:30:00.000Z');
});
