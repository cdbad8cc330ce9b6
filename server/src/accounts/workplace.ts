import type { User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { facilities } from '../facilities/tables';
import { notFound } from '../http/refusal';

export function facilityIdOf(staff: User): string {
  if (!staff.facilityId) throw notFound('facility');
  return staff.facilityId;
}

/** Changes to who works at a facility take turns, so that nobody joins it just as it is suspended. */
export async function lockFacility(tx: Database, facilityId: string): Promise<typeof facilities.$inferSelect> {
  return onlyRow(await tx.select().from(facilities).where(eq(facilities.id, facilityId)).for('no key update'));
}
