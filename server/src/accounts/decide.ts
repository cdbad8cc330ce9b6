import type { Application, ApplicationStatus } from '@halewise/core/accounts/application';
import { DECISIONS, type DecisionInput } from '@halewise/core/accounts/decision';
import type { Standing } from '@halewise/core/users/user';
import { and, eq, sql } from 'drizzle-orm';
import { facilities } from '../facilities/tables';
import { conflict } from '../http/refusal';
import { queueMail } from '../inbox/queue-mail';
import { recordModeratorAction } from '../moderator-log/record';
import type { ServerParts } from '../parts';
import { users } from '../users/tables';
import { decisionLetter } from './letters';
import { readApplication } from './read-applications';
import { applications } from './tables';

const standingWhen = (status: ApplicationStatus): Standing => (status === 'approved' ? 'active' : status);

/** Moves an application on, and with it the standing of the crew or of all the facility's staff. */
export function decideApplication(
  { db, now }: ServerParts,
  moderatorId: string,
  id: string,
  { decision, reason }: DecisionInput,
): Promise<Application> {
  const { from, to } = DECISIONS[decision];
  return db.transaction(async (tx) => {
    const [moved] = await tx
      .update(applications)
      .set({ status: to, reason: reason ?? null })
      .where(and(eq(applications.id, id), eq(applications.status, from)))
      .returning();
    const decided = await readApplication(tx, id);
    if (!moved) throw conflict('already_decided', `That cannot be done while the application is ${decided.status}.`);

    const { facilityId, crewId } = moved;
    const verified = to === 'approved';
    if (facilityId) await tx.update(facilities).set({ verified }).where(eq(facilities.id, facilityId));
    const isConcerned = sql`(${users.facilityId} = ${facilityId} or ${users.id} = ${crewId})`;
    const concerned = await tx
      .update(users)
      .set({ standing: standingWhen(to) })
      .where(and(isConcerned, eq(users.standing, standingWhen(from))))
      .returning();

    for (const user of concerned) await queueMail(tx, user.id, decisionLetter(decision, decided));
    const at = now().toISOString();
    await recordModeratorAction(tx, { moderatorId, action: decision, subject: decided.name, reason, at });
    return decided;
  });
}
