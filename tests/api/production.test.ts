import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import axios from 'axios';
import { afterAll, expect, test } from 'vitest';
import { LOGINS, TEST_CODE } from '@/dev/logins';
import { lastCodeIn, startMailSink } from '@/dev/mail-sink';
import { startServerProcess } from '@/dev/server-process';
import { startTestServer } from '@/tests/support/test-server';

const run = promisify(execFile);

const folder = await mkdtemp(join(tmpdir(), 'halewise-tls-'));
const tls = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=halewise -addext subjectAltName=IP:127.0.0.1';
await run('openssl', [...SELF_SIGNED.split(' '), '-out', tls.TLS_CERT_FILE, '-keyout', tls.TLS_KEY_FILE]);

const { db, databaseUrl, filesDir } = await startTestServer();
const mail = await startMailSink();
const settings = { DATABASE_URL: databaseUrl, FILES_DIR: filesDir, SMTP_URL: mail.url, TRUST_PROXY: '' };
const server = await startServerProcess({ ...settings, ...tls });
afterAll(() => Promise.all([server.stop().then(mail.stop), rm(folder, { recursive: true })]));

const httpsAgent = new Agent({ ca: await readFile(tls.TLS_CERT_FILE) });
const client = axios.create({ baseURL: server.url, httpsAgent, proxy: false, validateStatus: null });

async function signIn(email) {
  await client.post('/auth/request-code', { email });
  return (await client.post('/auth/verify', { email, code: lastCodeIn(mail.messages) })).data;
}

test('the server refuses to start without TLS', async () => {
  const env = { ...settings, MAIL_FROM: 'halewise@example.org', AUTH_SECRET: 'x'.repeat(32) };

  await expect(run(process.execPath, ['--require', 'tsx/cjs', 'server/src/main.ts'], { env })).rejects.toThrow(
    'Health data travels only over TLS',
  );
});

test('answers tell clients to keep to TLS for a year', async () => {
  expect((await client.get('/health')).headers['strict-transport-security']).toContain('max-age=31536000');
});

test.each(['/me', '/vitals', '/me/export'])('%s may not be cached', async (path) => {
  const { token } = await signIn('ana@example.org');

  const { status, headers } = await client.get(path, { headers: { Authorization: `Bearer ${token}` } });

  expect([status, headers['cache-control']]).toEqual([200, 'no-store']);
});

test("the test logins' code signs nobody in", async () => {
  const { email } = LOGINS.moderator;
  await client.post('/auth/request-code', { email });

  expect((await client.post('/auth/verify', { email, code: TEST_CODE })).status).toBe(401);
});

test("a test login's address is just a new patient", async () => {
  expect((await signIn(LOGINS.moderator.email)).user).toMatchObject({ role: 'patient', name: null });
});

test('a statement is given ten seconds', async () => {
  expect((await db.$client.query('show statement_timeout')).rows).toEqual([{ statement_timeout: '10s' }]);
});
