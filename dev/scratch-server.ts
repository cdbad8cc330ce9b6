import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from './database';
import { startDevServer, type DevServer } from './server';

export interface ScratchServer extends DevServer {
  databaseUrl: string;
  filesDir: string;
}

/** The dev server on a free port, with a fresh demo that is thrown away when it stops. */
export async function startScratchServer(now?: () => Date): Promise<ScratchServer> {
  const database = await createScratchDatabase();
  const filesDir = await mkdtemp(join(tmpdir(), 'halewise-files-'));
  const mailer = { send: (): Promise<void> => Promise.resolve() };
  const server = await startDevServer({ databaseUrl: database.url, filesDir, host: '127.0.0.1', port: 0, mailer, now });
  return {
    ...server,
    databaseUrl: database.url,
    filesDir,
    async stop() {
      await server.stop();
      await database.drop();
      await rm(filesDir, { recursive: true });
    },
  };
}
