import type { User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import { withdrawFromDispatch } from '../ambulance/withdraw';
import type { Database } from '../database/connect';
import { revokeSessions } from './sessions';
import { sessions } from './tables';

/** A crew with no phone left also leaves duty and hands its job back, so that nobody waits for it. */
export function signOut(db: Database, user: User, sessionId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await revokeSessions(tx, eq(sessions.id, sessionId), now);
    const isCrewsLastPhone = user.role === 'crew' && (await tx.$count(sessions, eq(sessions.userId, user.id))) === 0;
    if (isCrewsLastPhone) await withdrawFromDispatch(tx, user.id, now);
  });
}
