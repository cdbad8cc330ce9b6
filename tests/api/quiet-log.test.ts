import { createLogger } from '@halewise/server/logger';
import { serverSettings } from '@halewise/server/settings';
import { expect, test } from 'vitest';
import { givenPatientOfEveryFeature, PLACE } from '@/tests/support/every-feature';
import { deleteAccount, exportOf, signInByCode } from '@/tests/support/privacy';
import { START, startTestServer } from '@/tests/support/test-server';

const lines = [];
const server = await startTestServer({ logger: createLogger('info', { write: (line) => lines.push(line) }) });

/** Sends a private word to every route, in its path, its query and its body, as someone who may call it. */
async function visitEveryRoute() {
  for (const { method, url, roles } of server.app.declaredRoutes) {
    const caller = await server.newUser({ role: Array.isArray(roles) ? roles[0] : 'patient' });
    await caller.call(method, `${url.replaceAll(/:\w+/g, 'syphilis')}?q=syphilis`, { note: 'syphilis' });
  }
}

/** PostgreSQL's error for this quotes the row, and Drizzle's quotes the query's values. */
async function failInTheDatabase(patient) {
  await server.db.$client.query('alter table log_entries add constraint broken check (false) not valid');
  await patient.post('/vitals', {
    id: crypto.randomUUID(),
    type: 'hr',
    value1: 70,
    unit: 'bpm',
    takenAt: START,
    note: 'Palpitations',
  });
  await server.db.$client.query('alter table log_entries drop constraint broken');
}

const { patient, staff } = await givenPatientOfEveryFeature(server);
const secondPhone = await signInByCode(server, patient.user.email);
const signInCode = server.lastCodeFor(patient.user.email);
await visitEveryRoute();
await failInTheDatabase(patient);
await exportOf(patient);
await deleteAccount(server, patient);
const deletionCode = server.lastCodeFor(patient.user.email);
await server.runQueuedJobs();

const linesWith = (pattern) => lines.filter((line) => pattern.test(line));

test('the run was logged, with its failure', () => {
  expect(linesWith(/"route":"\/drugs\/:id"/)).not.toEqual([]);
  expect(linesWith(/A request failed/)).toHaveLength(1);
});

test.each([
  ['name or address', /Zenobia|Ximeno|Yolanda|@example\.org/],
  [
    'health data',
    /Dizzy|Palpitations|Latex|asthma|Metformin|Insulin|blood count|headache|ankles|Chest pain|2026-10-29|1990-05-01/i,
  ],
  ['search term', /warfarin|obstetrics|syphilis/],
  ['position', new RegExp(`${PLACE.lat}|${PLACE.lng}`)],
  ['code', new RegExp(`\\b(${signInCode}|${deletionCode}|${patient.user.patientCode})\\b`)],
  ['token', new RegExp(`${patient.token}|${secondPhone.token}|${staff.token}`)],
])('the log holds no %s', (_what, pattern) => {
  expect(linesWith(pattern)).toEqual([]);
});

test.each(['debug', 'trace'])(
  "the level cannot be set to %s, at which libraries may log a request's headers",
  (level) => {
    expect(serverSettings.shape.LOG_LEVEL.safeParse(level).success).toBe(false);
  },
);
