import { INVITATION_DAYS, type ReceivedInvitation } from '@halewise/core/accounts/team';
import { DAY_MS } from '@halewise/core/time/durations';
import type { User } from '@halewise/core/users/user';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { facilities } from '../facilities/tables';
import { foundOr404, invalid, notFound } from '../http/refusal';
import { queueMail } from '../inbox/queue-mail';
import type { Job } from '../jobs/job';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { findOrCreateUser } from '../users/queries';
import { invitationLetter } from './letters';
import { invitations } from './tables';
import { takeRole } from './take-role';
import { facilityIdOf, lockFacility, lockWorkplace } from './workplace';

const INVITATIONS: RateLimit = { name: 'invitations', max: 100, windowMs: DAY_MS };

export const isOpenAt = (now: Date): SQL => gt(invitations.expiresAt, now.toISOString());

/** It goes the same way whoever holds the address, so that staff cannot use it to learn who is a patient. */
export async function invite(parts: ServerParts, staff: User, email: string): Promise<void> {
  const facilityId = facilityIdOf(staff);
  await countAgainst(parts, INVITATIONS, facilityId);
  const invitee = await findOrCreateUser(parts.db, email, parts.now());
  if (invitee.facilityId === facilityId) throw invalid({ email: 'They are already on your team.' });

  const expiresAt = new Date(parts.now().getTime() + INVITATION_DAYS * DAY_MS).toISOString();
  const terms = { inviterId: staff.id, expiresAt };
  await parts.db.transaction(async (tx) => {
    const facility = await lockWorkplace(tx, staff);
    await tx
      .insert(invitations)
      .values({ facilityId, inviteeId: invitee.id, ...terms })
      .onConflictDoUpdate({ target: [invitations.inviteeId, invitations.facilityId], set: terms });
    await queueMail(tx, invitee.id, invitationLetter(facility.name));
  });
}

export async function cancelInvitation(db: Database, staff: User, id: string): Promise<void> {
  const isOurs = and(eq(invitations.id, id), eq(invitations.facilityId, facilityIdOf(staff)));
  foundOr404(await db.delete(invitations).where(isOurs).returning(), 'invitation');
}

export function invitationsTo(db: Database, userId: string, now: Date): Promise<ReceivedInvitation[]> {
  return db
    .select({ id: invitations.id, facilityName: facilities.name })
    .from(invitations)
    .innerJoin(facilities, eq(facilities.id, invitations.facilityId))
    .where(and(eq(invitations.inviteeId, userId), isOpenAt(now), eq(facilities.verified, true)))
    .orderBy(facilities.name);
}

export function acceptInvitation(db: Database, userId: string, id: string, now: Date): Promise<User> {
  const isTheirs = and(eq(invitations.id, id), eq(invitations.inviteeId, userId), isOpenAt(now));
  return db.transaction(async (tx) => {
    const { facilityId } = foundOr404(await tx.select().from(invitations).where(isTheirs), 'invitation');
    const facility = await lockFacility(tx, facilityId);
    const used = await tx.delete(invitations).where(isTheirs).returning();
    if (!facility.verified || used.length === 0) throw notFound('invitation');
    return takeRole(tx, userId, { role: 'staff', standing: 'active', facilityId });
  });
}

export const clearInvitationsJob: Job = {
  name: 'clear_expired_invitations',
  schedule: '40 3 * * *',
  async run({ db, now }) {
    await db.delete(invitations).where(not(isOpenAt(now())));
  },
};
