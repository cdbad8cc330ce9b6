import { DAY_MS } from '@halewise/core/time/durations';
import { lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { queueJob, type Job } from '../jobs/job';
import { files } from './tables';

export const UNATTACHED_LIFETIME_MS = DAY_MS;

export const eraseFilesJob: Job = {
  name: 'erase_files',
  async run(parts, payload) {
    const { names } = z.object({ names: z.array(z.uuid()) }).parse(payload);
    for (const name of names) await parts.files.remove(name);
  },
};

/** Deletes the matching files. Their bytes leave the disk once the transaction has committed. */
export async function removeFiles(tx: Database, which: SQL): Promise<void> {
  const removed = await tx.delete(files).where(which).returning({ name: files.storedAs });
  if (removed.length > 0) await queueJob(tx, eraseFilesJob, { names: removed.map(({ name }) => name) });
}

export const clearUnattachedJob: Job = {
  name: 'clear_unattached_files',
  schedule: '17 * * * *',
  async run(parts) {
    const now = parts.now();
    await parts.db.transaction((tx) => removeFiles(tx, lt(files.expiresAt, now.toISOString())));
    await parts.files.removeUnfinished(new Date(now.getTime() - UNATTACHED_LIFETIME_MS));
  },
};
