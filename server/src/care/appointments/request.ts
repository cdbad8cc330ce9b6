import type { Appointment, AppointmentInput } from '@halewise/core/care/appointment';
import type { User } from '@halewise/core/users/user';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { onlyRow } from '../../database/errors';
import { lockPatient, takeSlot } from '../slots/holds';
import { appointments } from '../tables';
import { isUpcomingAt, oneAppointment } from './queries';

/** Needs no hold, only a slot that is free. Sent again after a lost answer, it gives the same appointment. */
export function requestAppointment(
  db: Database,
  patient: User,
  input: AppointmentInput,
  now: Date,
): Promise<Appointment> {
  return db.transaction(async (tx) => {
    await lockPatient(tx, patient.id);
    const [earlier] = await tx
      .select({ id: appointments.id })
      .from(appointments)
      .where(and(eq(appointments.patientId, patient.id), eq(appointments.slotId, input.slotId), isUpcomingAt(now)));
    if (earlier) return oneAppointment(tx, patient, earlier.id, now);

    const { doctorId, start } = await takeSlot(tx, input.slotId, { userId: patient.id, now }, { status: 'held' });
    const { id } = await tx
      .insert(appointments)
      .values({ ...input, patientId: patient.id, doctorId, start, status: 'requested', createdAt: now.toISOString() })
      .returning({ id: appointments.id })
      .then(onlyRow);
    return oneAppointment(tx, patient, id, now);
  });
}
