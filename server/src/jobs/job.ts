import { randomUUID } from 'node:crypto';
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

/** Runs a transaction. Unless it commits, even because the process dies, `undo` runs an hour later. */
export async function commitOrUndo<Result>(
  db: Database,
  undo: { job: Job; payload: object },
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const key = randomUUID();
  await db.execute(sql`
    select graphile_worker.add_job(${undo.job.name}, ${JSON.stringify(undo.payload)}::json,
      job_key => ${key}, run_at => now() + interval '1 hour')`);
  return db.transaction(async (tx) => {
    await tx.execute(sql`select graphile_worker.remove_job(${key})`);
    return work(tx);
  });
}
