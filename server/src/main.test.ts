import { afterAll, expect, test } from 'vitest';
import { startMailSink } from '@/dev/mail-sink';
import { startServerProcess } from '@/dev/server-process';
import { startTestServer } from '@/tests/support/test-server';

const { databaseUrl, filesDir } = await startTestServer();
const mail = await startMailSink();
const settings = { DATABASE_URL: databaseUrl, FILES_DIR: filesDir, SMTP_URL: mail.url };
const server = await startServerProcess(settings);
afterAll(() => server.stop().then(mail.stop));

const post = (path, body) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

test('a code that came over real SMTP signs in', async () => {
  await post('/auth/request-code', { email: 'ana@example.org' });
  const [, code] = mail.messages.at(-1).match(/Your code is (\d{6})/);

  expect((await post('/auth/verify', { email: 'ana@example.org', code })).status).toBe(200);
});

test('the server shuts down cleanly when asked', async () => {
  const another = await startServerProcess(settings);

  expect(await another.stop('SIGTERM')).toEqual({ exitCode: 0 });
});
