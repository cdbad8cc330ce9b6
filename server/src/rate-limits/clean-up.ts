import { lt } from 'drizzle-orm';
import type { Job } from '../jobs/job';
import { rateCounts } from './tables';

export const clearRateCountsJob: Job = {
  name: 'clear_rate_counts',
  schedule: '9 * * * *',
  async run({ db, now }) {
    await db.delete(rateCounts).where(lt(rateCounts.resetsAt, now().toISOString()));
  },
};
