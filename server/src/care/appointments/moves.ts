import type { Appointment, AppointmentStatus } from '@halewise/core/care/appointment';
import {
  CANCEL_NOTICE_HOURS,
  mayMove,
  MOVES,
  SLOT_STATUS_WHEN,
  type Move,
} from '@halewise/core/care/appointment-rules';
import type { NoticeKind } from '@halewise/core/inbox/notice';
import type { User } from '@halewise/core/users/user';
import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { conflict, foundOr404, type Refusal } from '../../http/refusal';
import { notifyPatient } from '../../inbox/notify';
import type { Job } from '../../jobs/job';
import { lockPatient } from '../slots/holds';
import { appointments, doctors, slots } from '../tables';
import { isUpcomingAt, isVisibleTo, oneAppointment } from './queries';

type Locked = typeof appointments.$inferSelect & { doctorName: string; facilityId: string };

const NOTICE_OF: Partial<Record<Move, NoticeKind>> = {
  confirm: 'appointment_confirmed',
  decline: 'appointment_declined',
  'call-off': 'appointment_cancelled',
};

function lockAppointments(tx: Database, which: SQL | undefined): Promise<Locked[]> {
  return tx
    .select({ ...getTableColumns(appointments), doctorName: doctors.name, facilityId: doctors.facilityId })
    .from(appointments)
    .innerJoin(doctors, eq(doctors.id, appointments.doctorId))
    .where(which)
    .orderBy(appointments.id)
    .for('update', { of: appointments });
}

async function setStatus(
  tx: Database,
  { id, slotId }: Locked,
  status: AppointmentStatus,
  staffReason?: string,
): Promise<void> {
  await tx.update(appointments).set({ status, staffReason }).where(eq(appointments.id, id));
  if (slotId) await tx.update(slots).set({ status: SLOT_STATUS_WHEN[status] }).where(eq(slots.id, slotId));
}

function tellPatient(tx: Database, visit: Locked, kind: NoticeKind, now: Date, reason?: string): Promise<void> {
  const { id: subjectId, patientId, facilityId, doctorName: about } = visit;
  return notifyPatient(tx, { patientId, kind, facilityId, subjectId, about, reason, at: now.toISOString() });
}

function whyNot(move: Move, { status, facility }: Appointment): Refusal {
  if (!MOVES[move].from.includes(status)) {
    const state = status === 'lapsed' ? 'its time has passed' : `it is ${status}`;
    return conflict('wrong_status', `That cannot be done to this appointment, because ${state}.`);
  }
  if (move !== 'cancel') return conflict('too_early', 'This visit has not started yet.');
  return conflict(
    'too_late',
    `The visit is less than ${CANCEL_NOTICE_HOURS} hours away. Phone ${facility.phone} to cancel.`,
  );
}

export function moveAppointment(
  db: Database,
  user: User,
  { id, move, reason }: { id: string; move: Move; reason?: string },
  now: Date,
): Promise<Appointment> {
  return db.transaction(async (tx) => {
    const visit = foundOr404(
      await lockAppointments(tx, and(eq(appointments.id, id), isVisibleTo(user))),
      'appointment',
    );
    if (!mayMove(move, visit, now)) throw whyNot(move, await oneAppointment(tx, user, id, now));

    await setStatus(tx, visit, MOVES[move].to, reason);
    if (NOTICE_OF[move]) await tellPatient(tx, visit, NOTICE_OF[move], now, reason);
    return oneAppointment(tx, user, id, now);
  });
}

/** Cancels all that a patient has ahead, however soon, and reopens the slots. Call it before deleting the account. */
export function cancelLiveBookings(db: Database, patientId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await lockPatient(tx, patientId);
    const live = await lockAppointments(tx, and(eq(appointments.patientId, patientId), isUpcomingAt(now)));
    for (const visit of live) await setStatus(tx, visit, 'cancelled');
  });
}

export const lapseRequestsJob: Job = {
  name: 'lapse_appointment_requests',
  schedule: '* * * * *',
  run: ({ db, now }) =>
    db.transaction(async (tx) => {
      const isOverdue = and(eq(appointments.status, 'requested'), lte(appointments.start, now().toISOString()));
      for (const visit of await lockAppointments(tx, isOverdue)) {
        await setStatus(tx, visit, 'lapsed');
        await tellPatient(tx, visit, 'appointment_lapsed', now());
      }
    }),
};
