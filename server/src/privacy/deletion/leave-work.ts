import type { User } from '@halewise/core/users/user';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { applications, invitations } from '../../accounts/tables';
import { lockFacility } from '../../accounts/workplace';
import { moveAppointment } from '../../care/appointments/moves';
import { isUpcomingAt } from '../../care/appointments/queries';
import { appointments, doctors } from '../../care/tables';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { users } from '../../users/tables';

const FACILITY_LEFT = 'This facility no longer takes bookings through Halewise. Phone them to arrange your visit.';

/** Nobody is left to answer for the facility, so it leaves the directory and its patients are told. */
async function closeFacility(tx: Database, lastMember: User, facilityId: string, now: Date): Promise<void> {
  await tx.update(facilities).set({ verified: false }).where(eq(facilities.id, facilityId));
  await tx.delete(applications).where(eq(applications.facilityId, facilityId));

  const ahead = await tx
    .select({ id: appointments.id, status: appointments.status })
    .from(appointments)
    .innerJoin(doctors, eq(doctors.id, appointments.doctorId))
    .where(and(eq(doctors.facilityId, facilityId), isUpcomingAt(now), gt(appointments.start, now.toISOString())))
    .orderBy(appointments.id)
    .for('update', { of: appointments });
  for (const { id, status } of ahead) {
    const move = status === 'requested' ? 'decline' : 'call-off';
    await moveAppointment(tx, lastMember, { id, move, reason: FACILITY_LEFT }, now);
  }
}

/** A facility that was never verified is only what its applicant typed, so it goes with them. */
async function withdrawApplications(tx: Database, userId: string): Promise<void> {
  const withdrawn = await tx
    .delete(applications)
    .where(and(eq(applications.applicantId, userId), inArray(applications.status, ['pending', 'rejected'])))
    .returning();
  const facilityIds = withdrawn.flatMap(({ facilityId }) => facilityId ?? []);
  await tx.delete(facilities).where(inArray(facilities.id, facilityIds));
}

/** Takes a person off their team, with their invitations and undecided applications. */
export async function leaveWork(tx: Database, user: User, now: Date): Promise<void> {
  const { id, facilityId } = user;
  if (facilityId) await lockFacility(tx, facilityId);
  await tx.update(users).set({ facilityId: null }).where(eq(users.id, id));
  await tx.delete(invitations).where(or(eq(invitations.inviteeId, id), eq(invitations.inviterId, id)));
  await withdrawApplications(tx, id);

  if (facilityId && (await tx.$count(users, eq(users.facilityId, facilityId))) === 0) {
    await closeFacility(tx, user, facilityId, now);
  }
}
