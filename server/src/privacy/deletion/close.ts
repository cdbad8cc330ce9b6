import type { User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import { redeemCode } from '../../auth/one-time-codes';
import type { Database } from '../../database/connect';
import { invalid } from '../../http/refusal';
import { queueJob } from '../../jobs/job';
import type { ServerParts } from '../../parts';
import { users } from '../../users/tables';
import { closedAccounts } from '../tables';
import { endActivity } from './end-activity';
import { eraseClosedAccountsJob } from './erase';
import { leaveWork } from './leave-work';

const NO_PROFILE = { name: null, birthDate: null, sex: null, bloodGroup: null, standing: 'removed' } as const;

/** All of a deletion that must happen at once. A job erases the rest. */
export function closeAccount(db: Database, user: User, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await leaveWork(tx, user, now);
    await endActivity(tx, user.id, now);
    // An id is unique and is no address, so nobody can reach this row again and the address is free for a new account.
    await tx
      .update(users)
      .set({ ...NO_PROFILE, email: user.id })
      .where(eq(users.id, user.id));
    await tx.insert(closedAccounts).values({ userId: user.id, closedAt: now.toISOString() }).onConflictDoNothing();
    await queueJob(tx, eraseClosedAccountsJob, {});
  });
}

export async function deleteOwnAccount(parts: ServerParts, user: User, code: string): Promise<void> {
  if (!(await redeemCode(parts, 'deleteAccount', user.email, code))) {
    // Not a 401, which a phone takes for the end of its sign-in.
    throw invalid({ code: 'That code is wrong or has expired. Nothing has been deleted.' });
  }
  await closeAccount(parts.db, user, parts.now());
  // Restoring an older backup brings the account back. This line tells the operator which to delete again.
  parts.logger.info({ account: user.id }, 'An account was deleted');
}
