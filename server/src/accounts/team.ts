import type { Team } from '@halewise/core/accounts/team';
import type { User } from '@halewise/core/users/user';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { conflict, foundOr404 } from '../http/refusal';
import { users } from '../users/tables';
import { isOpenAt } from './invitations';
import { invitations } from './tables';
import { facilityIdOf, lockWorkplace } from './workplace';

export async function readTeam(db: Database, staff: User, now: Date): Promise<Team> {
  const facilityId = facilityIdOf(staff);
  const [members, invited] = await Promise.all([
    db.select().from(users).where(eq(users.facilityId, facilityId)).orderBy(users.name),
    db
      .select({ id: invitations.id, email: users.email, expiresAt: invitations.expiresAt })
      .from(invitations)
      .innerJoin(users, eq(users.id, invitations.inviteeId))
      .where(and(eq(invitations.facilityId, facilityId), isOpenAt(now)))
      .orderBy(users.email),
  ]);
  return { members, invitations: invited };
}

/** Their open invitations go too, since one could be to a second address of their own. */
export async function removeColleague(db: Database, staff: User, colleagueId: string): Promise<void> {
  const worksHere = eq(users.facilityId, facilityIdOf(staff));
  await db.transaction(async (tx) => {
    await lockWorkplace(tx, staff);
    const removed = await tx
      .update(users)
      .set({ standing: 'removed', facilityId: null })
      .where(and(worksHere, eq(users.id, colleagueId)))
      .returning();
    foundOr404(removed, 'colleague');
    if ((await tx.$count(users, worksHere)) === 0) throw conflict('last_member', 'A team needs at least one person.');
    await tx.delete(invitations).where(eq(invitations.inviterId, colleagueId));
  });
}
