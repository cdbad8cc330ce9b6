import type { AppointmentStatus } from '@halewise/core/care/appointment';
import { SLOT_STATUS_WHEN } from '@halewise/core/care/appointment-rules';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { appointments, slots } from '@halewise/server/care/tables';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type { LoginName } from '../logins';
import { doctorId } from './care-places';
import { demoId, type Demo } from './demo';

export const VISIT_MINUTES = 20;

type Visit = [who: LoginName, doctor: string, inDays: number, time: string, status: AppointmentStatus, reason: string];

const VISITS: Visit[] = [
  ['pregnant', 'Ana Ferreira', 1, '10:40', 'requested', 'Blood pressure has been rising this week.'],
  ['pregnant', 'Paula Benítez', 6, '09:20', 'confirmed', 'Results of the glucose test.'],
  ['pregnant', 'Ana Ferreira', -14, '10:00', 'completed', 'The 30-week check.'],
  ['pregnant', 'Carolina Viera', -40, '15:00', 'cancelled', 'Sore gums.'],
  ['chronic', 'Elena Cabrera', 0, '09:00', 'completed', 'Review of my warfarin dose.'],
  ['chronic', 'Mateo Silva', 0, '14:00', 'confirmed', 'Renewing my prescriptions.'],
  ['chronic', 'Paula Benítez', 4, '11:00', 'requested', 'Morning sugars are higher than usual.'],
  ['mother', 'Ana Ferreira', 0, '11:20', 'confirmed', 'Check-up after the birth.'],
  ['mother', 'Joaquín Núñez', 3, '15:20', 'requested', "My baby's four-month check and vaccines."],
];

export function visitId(reason: string, day = ''): string {
  return demoId(`visit/${reason}/${day}`);
}

async function seedVisit({ parts: { db, now }, people, today }: Demo, visit: Visit): Promise<void> {
  const [who, doctor, inDays, time, planned, reason] = visit;
  const startsAt = localMoment(addDays(today, inDays), time);
  // Today's visits are made anew each day, so that the staff's list is never empty.
  const id = visitId(reason, inDays === 0 ? today : '');
  if ((await db.$count(appointments, eq(appointments.id, id))) > 0) return;

  const status = planned === 'completed' && startsAt > now() ? 'confirmed' : planned;
  const when = { doctorId: doctorId(doctor), start: startsAt.toISOString() };
  const taken = { status: SLOT_STATUS_WHEN[status] };
  const [slot] = await db
    .insert(slots)
    .values({ ...when, ...taken, end: addMinutes(startsAt, VISIT_MINUTES).toISOString() })
    .onConflictDoUpdate({ target: [slots.doctorId, slots.start], set: taken, setWhere: eq(slots.status, 'open') })
    .returning();
  if (!slot) return;

  const createdAt = now().toISOString();
  await db
    .insert(appointments)
    .values({ ...when, id, patientId: people[who].id, slotId: slot.id, status, reason, createdAt });
}

export async function seedVisits(demo: Demo): Promise<void> {
  for (const visit of VISITS) await seedVisit(demo, visit);
}
