import { inArray, lte, type SQL } from 'drizzle-orm';
import { UNHELD } from '../care/free-slots';
import { slots } from '../care/tables';
import type { Database } from '../database/connect';
import type { Job } from '../jobs/job';

/** A slot that is locked is being booked, which replaces its hold anyway. */
export async function releaseHolds(db: Database, which: SQL): Promise<void> {
  const held = db.select({ id: slots.id }).from(slots).where(which).for('update', { skipLocked: true });
  await db.update(slots).set(UNHELD).where(inArray(slots.id, held));
}

/** A hold that has run out stops nobody, but it still tells which doctor someone meant to see. */
export const clearExpiredHoldsJob: Job = {
  name: 'clear_expired_holds',
  schedule: '11 * * * *',
  run: ({ db, now }) => releaseHolds(db, lte(slots.heldUntil, now().toISOString())),
};
