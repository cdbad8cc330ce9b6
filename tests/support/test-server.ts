import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomCode } from '@halewise/server/auth/one-time-codes';
import { startSession } from '@halewise/server/auth/sessions';
import { buildServer } from '@halewise/server/build-server';
import { connectDatabase } from '@halewise/server/database/connect';
import { openFileStore } from '@halewise/server/files/file-store';
import { workerOptions } from '@halewise/server/jobs/worker';
import { createLogger } from '@halewise/server/logger';
import { builtInAnalyser } from '@halewise/server/symptoms/built-in-analyser';
import { openTileArchive } from '@halewise/server/tiles/tile-archive';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createScratchDatabase } from '@/dev/database';
import { seedUser } from '@/dev/demo/seed-user';
import { START } from './start';

export { START };

/** Calls a server as the holder of a token, or as a stranger. */
export function callerOf(app, token?) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const call = async (method, url, payload?) => {
    const response = await app.inject({ method, url, payload, headers });
    const isJson = response.headers['content-type']?.includes('json') && response.body !== '';
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return {
    token,
    call,
    get: (url) => call('GET', url),
    post: (url, body?) => call('POST', url, body),
    put: (url, body?) => call('PUT', url, body),
    patch: (url, body?) => call('PATCH', url, body),
    delete: (url, body?) => call('DELETE', url, body),
  };
}

/** The real server on a database of its own, for one test file. Call it at the top of the file. */
export async function startTestServer(overrides = {}) {
  const database = await createScratchDatabase(inject('templateDatabase'));
  const filesDir = await mkdtemp(join(tmpdir(), 'halewise-files-'));
  const logger = createLogger('error');
  const sentMail = [];
  let time = new Date(START);

  const parts = {
    db: connectDatabase(database.url, logger),
    mailer: { send: async (mail) => void sentMail.push(mail) },
    files: await openFileStore(filesDir),
    tiles: await openTileArchive(undefined, logger),
    analyser: builtInAnalyser(),
    logger,
    now: () => time,
    newSignInCode: randomCode,
    authSecret: 'a secret for tests',
    emergencyNumber: '911',
    ...overrides,
  };
  const app = await buildServer(parts);
  await app.ready();

  beforeEach(() => {
    time = new Date(START);
  });
  afterAll(async () => {
    await app.close();
    await parts.tiles.close();
    await parts.db.$client.end();
    await database.drop();
    await rm(filesDir, { recursive: true });
  });

  return {
    app,
    parts,
    db: parts.db,
    databaseUrl: database.url,
    filesDir,
    sentMail,
    stranger: callerOf(app),
    setTime: (instant) => void (time = new Date(instant)),
    passTime: (ms) => void (time = new Date(time.getTime() + ms)),
    runQueuedJobs: () => runOnce(workerOptions(parts)),
    lastCodeFor: (email) => sentMail.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0],

    /** A signed-in account: an adult woman and a patient, unless `details` says otherwise. */
    async newUser({ email = `${randomUUID()}@example.org`, ...details } = {}) {
      const user = await seedUser(parts, email, {
        name: 'Ana Test',
        birthDate: '1990-05-01',
        sex: 'female',
        ...details,
      });
      return { user, ...callerOf(app, await startSession(parts.db, user.id, time)) };
    },
  };
}
