import { eq } from 'drizzle-orm';
import { withdrawFromDispatch } from '../../ambulance/withdraw';
import { revokeSessions } from '../../auth/sessions';
import { sessions } from '../../auth/tables';
import { cancelLiveBookings } from '../../care/appointments/moves';
import { slots } from '../../care/tables';
import type { Database } from '../../database/connect';
import { releaseHolds } from '../holds';

/** Ends a person's sign-ins, and all that keeps a doctor, a crew or a patient waiting for them. */
export async function endActivity(tx: Database, userId: string, now: Date): Promise<void> {
  await cancelLiveBookings(tx, userId, now);
  await releaseHolds(tx, eq(slots.heldBy, userId));
  await withdrawFromDispatch(tx, userId, now);
  await revokeSessions(tx, eq(sessions.userId, userId), now);
}
