import { and, eq, notExists, sql } from 'drizzle-orm';
import { recomputeRating } from '../../care/reviews/rating';
import { reviews } from '../../care/tables';
import type { Database } from '../../database/connect';
import { removeFiles } from '../../files/remove';
import { files } from '../../files/tables';
import type { Job } from '../../jobs/job';
import { itemReports, reportedItems } from '../../moderation/tables';
import { removeToiletRatingsBy } from '../../toilets/rate';
import { users } from '../../users/tables';
import { closedAccounts } from '../tables';
import { endActivity } from './end-activity';

async function removeReviewsBy(tx: Database, authorId: string): Promise<void> {
  const removed = await tx.delete(reviews).where(eq(reviews.authorId, authorId)).returning();
  // In one order, so that two erasures cannot wait on each other.
  for (const review of removed.sort((a, b) => a.targetId.localeCompare(b.targetId))) await recomputeRating(tx, review);
}

async function clearItemsNobodyReports(tx: Database): Promise<void> {
  const itsReports = tx.select().from(itemReports).where(eq(itemReports.itemId, reportedItems.id));
  await tx.delete(reportedItems).where(and(eq(reportedItems.status, 'waiting'), notExists(itsReports)));
}

function eraseAccount(db: Database, userId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    // Years of entries can take longer to delete than a request is allowed.
    await tx.execute(sql`set local statement_timeout = '10min'`);
    // A second process that has the same account in hand waits here.
    await tx.delete(closedAccounts).where(eq(closedAccounts.userId, userId));
    // A request that was under way as the account closed may have started something new.
    await endActivity(tx, userId, now);
    await removeReviewsBy(tx, userId);
    await removeToiletRatingsBy(tx, userId);
    await removeFiles(tx, eq(files.ownerId, userId));
    // The foreign keys delete or unlink every other row.
    await tx.delete(users).where(eq(users.id, userId));
    await clearItemsNobodyReports(tx);
  });
}

/** Queued by each deletion. It also runs every hour, until no closed account is left. */
export const eraseClosedAccountsJob: Job = {
  name: 'erase_closed_accounts',
  schedule: '13 * * * *',
  async run({ db, now, logger }) {
    for (const { userId } of await db.select().from(closedAccounts).orderBy(closedAccounts.closedAt)) {
      await eraseAccount(db, userId, now()).catch((err) => logger.error({ err }, 'An account could not be erased'));
    }
  },
};
