import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { START, startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const LATER = '2027-01-07T11:00:00.000Z';

const pulse = (more = {}) => ({
  id: randomUUID(),
  type: 'hr',
  value1: 70,
  unit: 'bpm',
  takenAt: START,
  editedAt: START,
  ...more,
});
const pulses = (count) => Array.from({ length: count }, () => pulse());

async function givenSavedPulse() {
  const patient = await server.newUser();
  const reading = pulse();
  await patient.post('/vitals', reading);
  const { nextCursor } = (await patient.get('/changes')).body;
  const newChanges = async () => (await patient.get(`/changes?since=${nextCursor}`)).body.items;
  return { patient, reading, newChanges };
}

test('sending a write twice changes nothing', async () => {
  const { patient, reading, newChanges } = await givenSavedPulse();

  await patient.post('/vitals', reading);

  expect(await newChanges()).toEqual([]);
});

test('an edit reaches the list of changes', async () => {
  const { patient, reading, newChanges } = await givenSavedPulse();

  await patient.post('/vitals', { ...reading, value1: 75, editedAt: LATER });

  expect(await newChanges()).toMatchObject([{ kind: 'vital', id: reading.id, entry: { value1: 75 } }]);
});

test('an older edit is answered with the newer one that stands', async () => {
  const { patient, reading } = await givenSavedPulse();
  await patient.post('/vitals', { ...reading, value1: 75, editedAt: LATER });

  const { body } = await patient.post('/vitals', reading);

  expect(body.value1).toBe(75);
});

test('a write with no time of edit never replaces an entry', async () => {
  const { patient, reading } = await givenSavedPulse();
  server.setTime(LATER);

  const { body } = await patient.post('/vitals', { ...reading, value1: 99, editedAt: undefined });

  expect(body.value1).toBe(70);
});

test('PUT replaces an entry as of now', async () => {
  const { patient, reading } = await givenSavedPulse();
  server.setTime(LATER);

  const { body } = await patient.put(`/vitals/${reading.id}`, { ...reading, value1: 99, editedAt: undefined });

  expect(body).toMatchObject({ value1: 99, editedAt: LATER });
});

test('a deletion reaches the list of changes without its values', async () => {
  const { patient, reading, newChanges } = await givenSavedPulse();

  await patient.delete(`/vitals/${reading.id}`);

  expect(await newChanges()).toEqual([{ kind: 'vital', id: reading.id, entry: null }]);
});

test('a late write never brings a deleted entry back', async () => {
  const { patient, reading } = await givenSavedPulse();
  await patient.delete(`/vitals/${reading.id}`);

  await patient.post('/vitals', { ...reading, editedAt: LATER });

  expect((await patient.get('/vitals')).body.items).toEqual([]);
});

test.each(['GET', 'DELETE'])("%s of another patient's entry answers 404", async (method) => {
  const { reading } = await givenSavedPulse();
  const other = await server.newUser();

  expect((await other.call(method, `/vitals/${reading.id}`)).status).toBe(404);
});

test("reusing another patient's id leaves their entry alone", async () => {
  const { patient, reading } = await givenSavedPulse();
  const other = await server.newUser();

  await other.post('/vitals', { ...reading, value1: 99, editedAt: LATER });

  expect((await patient.get(`/vitals/${reading.id}`)).body.value1).toBe(70);
});

test('pages of entries from one instant neither skip nor repeat', async () => {
  const patient = await server.newUser();
  const items = pulses(5);
  await patient.post('/vitals/batch', { items });

  const first = (await patient.get('/vitals?limit=3')).body;
  const second = (await patient.get(`/vitals?limit=3&cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
});

test('writes made at once each get a change number of their own', async () => {
  const patient = await server.newUser();

  await Promise.all(pulses(20).map((reading) => patient.post('/vitals', reading)));

  expect((await patient.get('/changes?since=19')).body).toMatchObject({ items: [{ kind: 'vital' }], nextCursor: 20 });
});

test('a batch of 501 is refused', async () => {
  const patient = await server.newUser();

  const { body } = await patient.post('/vitals/batch', { items: pulses(501) });

  expect(body.message).toBe('Send 500 at most.');
});

test('a broken cursor is refused', async () => {
  const patient = await server.newUser();

  expect((await patient.get('/vitals?cursor=nonsense')).status).toBe(400);
});
