import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { ServerParts } from '../parts';

/** Work that outlives a request and a restart. It is retried when it throws, so it must be safe to run twice. */
export interface Job {
  name: string;
  /** A crontab schedule, for a job that runs by itself. */
  schedule?: string;
  run(parts: ServerParts, payload?: unknown): Promise<void>;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function queueJob(db: Database, job: Job, payload: object): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`);
}
