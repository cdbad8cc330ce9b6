import type { User } from '@halewise/core/users/user';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { facilities } from '../facilities/tables';
import { notFound } from '../http/refusal';
import { users } from '../users/tables';

export function facilityIdOf(staff: User): string {
  if (!staff.facilityId) throw notFound('facility');
  return staff.facilityId;
}

/** Changes to who works at a facility take turns, so that nobody joins it just as it is suspended. */
export async function lockFacility(tx: Database, facilityId: string): Promise<typeof facilities.$inferSelect> {
  return onlyRow(await tx.select().from(facilities).where(eq(facilities.id, facilityId)).for('no key update'));
}

/** Locks the caller's own facility. Someone who was removed while waiting for their turn is refused. */
export async function lockWorkplace(tx: Database, staff: User): Promise<typeof facilities.$inferSelect> {
  const facility = await lockFacility(tx, facilityIdOf(staff));
  const stillWorksHere = and(eq(users.id, staff.id), eq(users.facilityId, facility.id));
  if ((await tx.$count(users, stillWorksHere)) === 0) throw notFound('facility');
  return facility;
}
