import { sql } from 'drizzle-orm';
import type { AdminCommand } from '../feature';
import { logCounters } from './tables';

export const markRestoredCommand: AdminCommand = {
  usage: 'mark-restored',
  description: 'After restoring a backup, have every phone send its entries again',
  async run(db) {
    await db.transaction(async (tx) => {
      await tx.execute(sql`set local statement_timeout = 0`);
      await tx.update(logCounters).set({ epoch: sql`gen_random_uuid()` });
    });
    return 'Each phone will send its entries again the next time it syncs.';
  },
};
