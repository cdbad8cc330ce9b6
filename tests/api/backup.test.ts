import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vitalLog } from '@halewise/core/vitals/reading';
import { buildServer } from '@halewise/server/build-server';
import { connectDatabase } from '@halewise/server/database/connect';
import { openFileStore } from '@halewise/server/files/file-store';
import { workerOptions } from '@halewise/server/jobs/worker';
import { runOnce } from 'graphile-worker';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '@/dev/database';
import { dumpTables } from '@/tests/support/database-dump';
import { givenPatientOfEveryFeature, PLACE } from '@/tests/support/every-feature';
import { headlessPhone } from '@/tests/support/headless-phone';
import { deleteAccount, exportOf } from '@/tests/support/privacy';
import { callerOf, startTestServer } from '@/tests/support/test-server';

const guide = await readFile('docs/operations.md', 'utf8');
const folder = await mkdtemp(join(tmpdir(), 'halewise-backup-'));

/** Runs the commands that the operator's guide gives under a heading. */
function followGuide(heading, settings) {
  const [, commands] = guide.split(`\n## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  const env = { ...process.env, BACKUP: join(folder, 'backup'), ...settings };
  return promisify(execFile)('sh', ['-ec', commands], { env });
}

const original = await startTestServer();
const { patient, toilet } = await givenPatientOfEveryFeature(original);
const [syncing, leaving] = [await original.newUser(), await original.newUser()];
await deleteAccount(original, leaving);
await followGuide('Back up', { DATABASE_URL: original.databaseUrl, FILES_DIR: original.filesDir });

const database = await createScratchDatabase();
const filesDir = join(folder, 'files');
await followGuide('Restore', { DATABASE_URL: database.url, FILES_DIR: filesDir });

const db = connectDatabase(database.url, original.parts.logger);
const parts = { ...original.parts, db, files: await openFileStore(filesDir) };
const restored = await buildServer(parts);

afterAll(async () => {
  await restored.close();
  await db.$client.end();
  await Promise.all([database.drop(), rm(folder, { recursive: true })]);
});

async function phoneOn(service) {
  const phone = headlessPhone(service);
  await phone.restart();
  await phone.session.start({ user: syncing.user, token: syncing.token });
  return phone;
}

async function addPulse(phone, value1) {
  const takenAt = '2020-01-01T08:00:00.000Z';
  await phone.logs.save(vitalLog, { id: randomUUID(), type: 'hr', value1, unit: 'bpm', takenAt, alertLevel: 'none' });
  await phone.sync.run();
}

const pulsesOn = (phone) =>
  phone
    .entries(vitalLog)
    .map(({ value1 }) => value1)
    .sort();

test('the restored service holds all that a patient had, with her files', async () => {
  const before = await exportOf(patient);

  const after = await exportOf(callerOf(restored, patient.token));

  expect(after).toEqual({ ...before, 'data/sync.json': expect.anything() });
});

test('the restored service searches by place', async () => {
  const { body } = await callerOf(restored, patient.token).get(`/toilets?lat=${PLACE.lat}&lng=${PLACE.lng}`);

  expect(body.items).toMatchObject([{ id: toilet.id }]);
});

test('the restored service finishes a deletion that was still queued', async () => {
  await runOnce(workerOptions(parts));

  expect((await dumpTables(db)).users).not.toContain(leaving.user.id);
});

test('phones whose cursors are ahead of the backup give back what it lacks, and go on syncing', async () => {
  const service = { app: original.app };
  const [first, second] = [await phoneOn(service), await phoneOn(service)];
  await addPulse(first, 61);
  await second.sync.run();
  await addPulse(first, 62);

  service.app = restored;
  await addPulse(second, 63);
  await addPulse(first, 64);
  await second.sync.run();

  expect(pulsesOn(first)).toEqual([61, 62, 63, 64]);
  expect(pulsesOn(second)).toEqual([61, 62, 63, 64]);
  expect((await callerOf(restored, syncing.token).get('/vitals')).body.items).toHaveLength(4);
});
