import { expect, test } from 'vitest';
import { addDoctor, addSlots } from '@/tests/support/care';
import { newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

const patient = await server.newUser();
const near = await newStaff(server, { name: 'Clínica Ombú', kind: 'clinic', lat: 0.01, lng: 0 });
const further = await newStaff(server, { name: 'Riverside', kind: 'hospital', lat: 0.03, lng: 0 });
const distant = await newStaff(server, { name: 'Hilltop', lat: 0.2, lng: 0 });
const unverified = await newStaff(server, { name: 'Backstreet', lat: 0, lng: 0, verified: false });

const nunez = await addDoctor(near, { name: 'Dr Joaquín Núñez', specialty: 'urology', fee: 45.5, currency: 'usd' });
await addSlots(near, nunez);
await addDoctor(further, { name: 'Dr Ana Ferreira', specialty: 'neurology' });
await addDoctor(further, { name: 'Dr Mateo Silva', specialty: 'cardiology' });
await addDoctor(distant, { name: 'Dr Far Away' });
const unlisted = await addDoctor(unverified, { name: 'Dr Not Verified' });
await near.post(`/workplace/doctors/${(await addDoctor(near, { name: 'Dr Long Retired' })).id}/retire`);

const search = async (kind, filters = {}) =>
  (await patient.get(`/${kind}?${new URLSearchParams({ lat: 0, lng: 0, ...filters })}`)).body;
const namesFound = async (kind, filters?) => (await search(kind, filters)).items.map(({ name }) => name);

test('only practising doctors at verified facilities within the distance are found', async () => {
  expect((await namesFound('doctors')).sort()).toEqual(['Dr Ana Ferreira', 'Dr Joaquín Núñez', 'Dr Mateo Silva']);
});

test('facilities come nearest first', async () => {
  expect(await namesFound('facilities', { radius: 25_000 })).toEqual(['Clínica Ombú', 'Riverside', 'Hilltop']);
});

test.each(['doctors', 'facilities'])('%s come with their distance and next free slot', async (kind) => {
  expect((await search(kind)).items[0]).toMatchObject({
    metres: expect.closeTo(1112, 0),
    nextFree: { date: '2027-01-08', time: '09:00' },
  });
});

test.each([
  ['nunez', 'Dr Joaquín Núñez'],
  ['  NÚÑEZ, joaq', 'Dr Joaquín Núñez'],
  ['ombu', 'Dr Joaquín Núñez'],
  ['urology', 'Dr Joaquín Núñez'],
  ['Dr. Fereira', 'Dr Ana Ferreira'],
  ['ferriera', 'Dr Ana Ferreira'],
  ['silav', 'Dr Mateo Silva'],
  ['cardiolgist', 'Dr Mateo Silva'],
  ['nuerologist', 'Dr Ana Ferreira'],
  ['heart doctor', 'Dr Mateo Silva'],
])('"%s" finds only %s', async (q, name) => {
  expect(await namesFound('doctors', { q })).toEqual([name]);
});

test.each(['zzzzzz', "x%' or 1=1 --"])('"%s" finds nobody', async (q) => {
  expect(await namesFound('doctors', { q })).toEqual([]);
});

test.each(['dermatologist', 'dermatolgist', 'nephrologist', 'radiologist', 'oncology'])(
  'no other specialty stands in for "%s"',
  async (q) => {
    expect(await namesFound('doctors', { q })).toEqual([]);
  },
);

test.each([
  ['doctors', { specialty: 'cardiology' }, 'Dr Mateo Silva'],
  ['facilities', { specialty: 'cardiology' }, 'Riverside'],
  ['facilities', { q: 'hospitl' }, 'Riverside'],
  ['facilities', { q: 'urologist' }, 'Clínica Ombú'],
])('%s with %j are only %s', async (kind, filters, name) => {
  expect(await namesFound(kind, filters)).toEqual([name]);
});

test.each([
  ['doctors', { limit: 2 }],
  ['doctors', { limit: 1, q: 'riversde' }],
  ['facilities', { limit: 1 }],
])('two pages of %s with %j hold each one once', async (kind, filters) => {
  const first = await search(kind, filters);
  const second = await search(kind, { ...filters, cursor: first.nextCursor });

  expect([...first.items, ...second.items]).toEqual((await search(kind, { ...filters, limit: 10 })).items);
});

test("a facility's page lists its practising doctors with their fees", async () => {
  const { body } = await patient.get(`/facilities/${near.user.facilityId}`);

  expect(body.doctors).toMatchObject([{ name: 'Dr Joaquín Núñez', fee: 45.5, currency: 'USD' }]);
});

test.each([
  ['facility', `/facilities/${unverified.user.facilityId}`],
  ['doctor', `/doctors/${unlisted.id}`],
])('an unverified %s has no page', async (_, url) => {
  expect((await patient.get(url)).status).toBe(404);
});

test.each([
  ['hiltop', [{ name: 'Hilltop' }]],
  ['backstreet', []],
])('looking for a verified facility named "%s" needs no position', async (q, found) => {
  expect((await patient.get(`/facilities/named?q=${q}`)).body.items).toMatchObject(found);
});
