import { sql } from 'drizzle-orm';
import type { Job } from './job';

/** The queue itself would leave the jobs of a process that died locked for four hours. */
export const freeAbandonedJob: Job = {
  name: 'free_abandoned_jobs',
  schedule: '* * * * *',
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'))`);
  },
};
