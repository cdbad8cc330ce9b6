import type { Slot, SlotEdit } from '@halewise/core/care/slot';
import { instant } from '@halewise/core/contracts/fields';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { User } from '@halewise/core/users/user';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/connect';
import { onClockIn } from '../../facilities/facility-clock';
import { facilities } from '../../facilities/tables';
import { readCursor, toPage } from '../../http/paging';
import { conflict, foundOr404 } from '../../http/refusal';
import { isUpcomingAt } from '../appointments/queries';
import { lockOwnDoctor, worksWith } from '../doctors/queries';
import { isFreeFor, UNHELD, type Asker } from '../free-slots';
import { appointments, doctors, slots } from '../tables';

const cursorKey = z.tuple([instant]);
const hasNoVisit = inArray(slots.status, ['open', 'blocked']);
export const takesBookings = and(eq(doctors.isRetired, false), eq(facilities.verified, true));

async function readSlots(db: Database, which: SQL | undefined, page: PageQuery, now: Date): Promise<Page<Slot>> {
  const [after] = readCursor(page.cursor, cursorKey) ?? [];
  const rows = await db
    .select({ slot: slots, timeZone: facilities.timeZone, appointmentId: appointments.id })
    .from(slots)
    .innerJoin(doctors, eq(doctors.id, slots.doctorId))
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .leftJoin(appointments, and(eq(appointments.slotId, slots.id), isUpcomingAt(now)))
    .where(and(which, gt(slots.start, after ?? now.toISOString())))
    .orderBy(slots.start)
    .limit(page.limit + 1);

  const items = rows.map(({ slot, timeZone, appointmentId }): Slot => {
    const isHeld = slot.heldBy !== null && slot.heldUntil !== null && slot.heldUntil > now.toISOString();
    return { ...slot, ...onClockIn(timeZone, slot.start), status: isHeld ? 'held' : slot.status, appointmentId };
  });
  return toPage(items, page.limit, (last) => [last.start]);
}

export function freeSlots(db: Database, doctorId: string, page: PageQuery, asker: Asker): Promise<Page<Slot>> {
  return readSlots(db, and(eq(slots.doctorId, doctorId), takesBookings, isFreeFor(asker)), page, asker.now);
}

export function scheduleOf(
  db: Database,
  staff: User,
  doctorId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<Slot>> {
  return readSlots(db, and(eq(slots.doctorId, doctorId), worksWith(staff)), page, now);
}

/** Blocks a slot or opens it again. Blocking ends a five-minute hold, but never a request or a visit. */
export async function editSlot(db: Database, staff: User, slotId: string, edit: SlotEdit, now: Date): Promise<Slot> {
  const { items } = await readSlots(db, and(eq(slots.id, slotId), worksWith(staff)), { limit: 1 }, now);
  const slot = foundOr404(items, 'slot');
  const { rowCount } = await db
    .update(slots)
    .set({ ...edit, ...UNHELD })
    .where(and(eq(slots.id, slotId), hasNoVisit));
  if (rowCount === 0) {
    throw conflict('has_visit', 'A patient has asked for this time. Decline or cancel the visit first.');
  }
  return { ...slot, ...edit };
}

/** Removes a doctor's coming slots that no patient has asked for, to make way for other hours. */
export function removeUnusedSlots(db: Database, staff: User, doctorId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnDoctor(tx, staff, doctorId);
    await tx.delete(slots).where(and(eq(slots.doctorId, doctorId), gt(slots.start, now.toISOString()), hasNoVisit));
  });
}
