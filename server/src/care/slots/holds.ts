import { MAX_UPCOMING } from '@halewise/core/care/appointment';
import { HOLD_MINUTES, type Hold } from '@halewise/core/care/slot';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { conflict, foundOr404 } from '../../http/refusal';
import { users } from '../../users/tables';
import { isUpcomingAt } from '../appointments/queries';
import { isFreeFor, UNHELD, type Asker } from '../free-slots';
import { appointments, doctors, slots } from '../tables';
import { takesBookings } from './queries';

type SlotRow = typeof slots.$inferSelect;

/** Makes one patient's bookings take turns, whichever phone or process they come through. */
export async function lockPatient(tx: Database, patientId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, patientId)).for('no key update');
}

async function requireRoomInDiary(tx: Database, wanted: SlotRow, { userId, now }: Asker): Promise<void> {
  const visits = await tx
    .select({ start: slots.start, end: slots.end })
    .from(appointments)
    .innerJoin(slots, eq(slots.id, appointments.slotId))
    .where(and(eq(appointments.patientId, userId), isUpcomingAt(now)));

  if (visits.some(({ start, end }) => start < wanted.end && end > wanted.start)) {
    throw conflict('clashes', 'You already have a visit at that time. Choose another.');
  }
  if (visits.length >= MAX_UPCOMING) {
    throw conflict('too_many_visits', `You can have up to ${MAX_UPCOMING} visits ahead. Cancel one to book another.`);
  }
}

/** Gives a free slot to a patient in place of any that they hold. Call `lockPatient` first. */
export async function takeSlot(tx: Database, slotId: string, asker: Asker, claim: Partial<SlotRow>): Promise<SlotRow> {
  const offered = await tx
    .select({ slot: slots })
    .from(slots)
    .innerJoin(doctors, eq(doctors.id, slots.doctorId))
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(and(eq(slots.id, slotId), takesBookings))
    .for('share', { of: doctors });
  const { slot } = foundOr404(offered, 'time');
  if (slot.start <= asker.now.toISOString()) throw conflict('slot_passed', 'That time has passed. Choose a later one.');
  await requireRoomInDiary(tx, slot, asker);

  // Locking both slots in one order keeps two patients who swap theirs from waiting on each other.
  const isHeldByThem = eq(slots.heldBy, asker.userId);
  await tx
    .select({ id: slots.id })
    .from(slots)
    .where(or(eq(slots.id, slotId), isHeldByThem))
    .orderBy(slots.id)
    .for('update');
  await tx.update(slots).set(UNHELD).where(isHeldByThem);
  const { rowCount } = await tx
    .update(slots)
    .set({ ...UNHELD, ...claim })
    .where(and(eq(slots.id, slotId), isFreeFor(asker)));
  if (rowCount === 0) throw conflict('slot_taken', 'That time has just been taken. Choose another.');
  return slot;
}

export function holdSlot(db: Database, slotId: string, asker: Asker): Promise<Hold> {
  return db.transaction(async (tx) => {
    await lockPatient(tx, asker.userId);
    await takeSlot(tx, slotId, asker, {
      heldBy: asker.userId,
      heldUntil: addMinutes(asker.now, HOLD_MINUTES).toISOString(),
    });
    return { slotId, secondsLeft: HOLD_MINUTES * 60 };
  });
}

export async function releaseHold(db: Database, slotId: string, patientId: string): Promise<void> {
  await db
    .update(slots)
    .set(UNHELD)
    .where(and(eq(slots.id, slotId), eq(slots.heldBy, patientId)));
}
