import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { dumpTables } from '@/tests/support/database-dump';
import { startTestServer } from '@/tests/support/test-server';

const CODE = '482913';
const server = await startTestServer({ newSignInCode: () => CODE });

const requestCode = (email) => server.stranger.post('/auth/request-code', { email });
const verify = (email, code = CODE) => server.stranger.post('/auth/verify', { email, code });
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

async function givenCodeSent() {
  const email = `${randomUUID()}@example.org`;
  await requestCode(email);
  return email;
}

test('the mailed code makes a new patient', async () => {
  const email = await givenCodeSent();

  const { body } = await verify(email, server.lastCodeFor(email));

  expect(body.user).toMatchObject({ email, role: 'patient', name: null });
});

test('a wrong code answers 401', async () => {
  expect((await verify(await givenCodeSent(), '000000')).status).toBe(401);
});

test('a code works once, even for two requests at once', async () => {
  const email = await givenCodeSent();

  const answers = await times(2, () => verify(email));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([
  [9, 200],
  [10, 401],
])('after %i minutes the code answers %i', async (minutes, status) => {
  const email = await givenCodeSent();
  server.passTime(minutes * MINUTE_MS);

  expect((await verify(email)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const email = await givenCodeSent();
  await times(tries, () => verify(email, '000000'));

  expect((await verify(email)).status).toBe(status);
});

test('an address ignores case and stray spaces', async () => {
  const { user } = await server.newUser({ email: 'ana@example.org' });
  await requestCode(' Ana@Example.ORG ');

  expect((await verify('ANA@example.org')).body.user.id).toBe(user.id);
});

test('asking for a code does not reveal whether an account exists', async () => {
  const { user } = await server.newUser();

  const [known, unknown] = [await requestCode(user.email), await requestCode('nobody@example.org')];

  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('the eleventh code in an hour is refused', async () => {
  await times(10, () => requestCode('eager@example.org'));

  expect((await requestCode('eager@example.org')).status).toBe(429);
});

test('codes can be asked for again an hour later', async () => {
  await times(11, () => requestCode('patient@example.org'));
  server.passTime(HOUR_MS);

  expect((await requestCode('patient@example.org')).status).toBe(204);
});

test('a clinic behind one address can sign in a hundred people', async () => {
  const answers = await times(100, () => requestCode(`${randomUUID()}@example.org`));

  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
});

test('the database holds no code', async () => {
  await givenCodeSent();

  expect((await dumpTables(server.db)).one_time_codes).not.toMatch(/\b482913\b/);
});

test('the database holds no token', async () => {
  const { token } = await server.newUser();

  expect((await dumpTables(server.db)).sessions).not.toContain(token);
});

test('a token expires after 90 idle days', async () => {
  const patient = await server.newUser();
  server.passTime(91 * DAY_MS);

  expect(await patient.get('/me')).toMatchObject({ status: 401, body: { code: 'sign_in_needed' } });
});

test('using a token keeps it alive', async () => {
  const patient = await server.newUser();
  server.passTime(80 * DAY_MS);
  await patient.get('/me');
  server.passTime(80 * DAY_MS);

  expect((await patient.get('/me')).status).toBe(200);
});

test('signing out revokes the token', async () => {
  const patient = await server.newUser();

  await patient.post('/auth/sign-out');

  expect(await patient.get('/me')).toMatchObject({ status: 401, body: { code: 'signed_out' } });
});
