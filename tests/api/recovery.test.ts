import { rename } from 'node:fs/promises';
import { queueMail } from '@halewise/server/inbox/queue-mail';
import { freeAbandonedJob } from '@halewise/server/jobs/free-abandoned';
import { createLogger } from '@halewise/server/logger';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startMailSink } from '@/dev/mail-sink';
import { startServerProcess } from '@/dev/server-process';
import { upload } from '@/tests/support/records';
import { copiesOnDisk, samplePdf } from '@/tests/support/sample-files';
import { startTestServer } from '@/tests/support/test-server';

// These tests cause failures on purpose.
const server = await startTestServer({ logger: createLogger('silent') });
const { files, mailer } = server.parts;
const pool = server.db.$client;
const patient = await server.newUser();

const queueLetter = (subject) => queueMail(server.db, patient.user.id, { subject, text: '' });
const changeQueuedJobs = (change) => pool.query(`update graphile_worker._private_jobs set ${change}`);

afterEach(() => vi.restoreAllMocks());

test('a connection that dies as its transaction begins is given back', async () => {
  pool.once('acquire', (client) => client.end());

  await expect(server.db.transaction(async () => undefined)).rejects.toThrow();

  expect(pool.idleCount).toBe(pool.totalCount);
});

test('a job that a dead process had in hand is run by another', async () => {
  await queueLetter('Abandoned');
  await changeQueuedJobs("locked_by = 'a dead process', locked_at = now() - interval '2 minutes'");

  await freeAbandonedJob.run(server.parts);
  await server.runQueuedJobs();

  expect(server.sentMail.map(({ subject }) => subject)).toContain('Abandoned');
});

test('an upload that reached the disk but not the database is erased', async () => {
  const { receive } = files;
  const failingAfterKeep = (arrival) => ({
    ...arrival,
    keep: () => arrival.keep().then(() => Promise.reject(new Error())),
  });
  vi.spyOn(files, 'receive').mockImplementation((sent, decide) =>
    receive(sent, (one) => decide(failingAfterKeep(one))),
  );
  const content = samplePdf();
  await upload(server, patient, content);

  await changeQueuedJobs('run_at = now()');
  await server.runQueuedJobs();

  expect(copiesOnDisk(server.filesDir, content)).toBe(0);
});

test('an upload that was acknowledged is never erased', async () => {
  const content = samplePdf();
  await upload(server, patient, content);

  await changeQueuedJobs('run_at = now()');
  await server.runQueuedJobs();

  expect(copiesOnDisk(server.filesDir, content)).toBe(1);
});

test('a file does not count as erased while its directory is away', async () => {
  await rename(server.filesDir, `${server.filesDir}-away`);
  onTestFinished(() => rename(`${server.filesDir}-away`, server.filesDir));

  await expect(files.remove('any')).rejects.toMatchObject({ code: 'ENOENT' });
});

test('codes that could not be mailed do not use up the limit', async () => {
  const askForCode = () => server.stranger.post('/auth/request-code', { email: 'eager@example.org' });
  vi.spyOn(mailer, 'send').mockRejectedValue(new Error('The mail server is away'));
  await Promise.all(Array.from({ length: 10 }, askForCode));

  vi.restoreAllMocks();

  expect((await askForCode()).status).toBe(204);
});

test('a code that could not be mailed leaves the earlier one working', async () => {
  const email = 'early@example.org';
  await server.stranger.post('/auth/request-code', { email });
  vi.spyOn(mailer, 'send').mockRejectedValue(new Error('The mail server is away'));

  await server.stranger.post('/auth/request-code', { email });

  expect((await server.stranger.post('/auth/verify', { email, code: server.lastCodeFor(email) })).status).toBe(200);
});

test('the server outlives a job whose end cannot be recorded', async () => {
  await queueLetter('Unrecorded');
  await pool.query(`create table undeletable (id bigint references graphile_worker._private_jobs);
    insert into undeletable select id from graphile_worker.jobs`);
  const [mail, log] = [await startMailSink(), vi.fn()];
  const settings = { DATABASE_URL: server.databaseUrl, FILES_DIR: server.filesDir, SMTP_URL: mail.url };

  const { url, stop } = await startServerProcess(settings, log);
  onTestFinished(() => stop().then(mail.stop));
  await expect.poll(() => log).toHaveBeenCalledWith(expect.stringContaining('Work in the background failed'));

  expect((await fetch(`${url}/health`)).status).toBe(200);
});
