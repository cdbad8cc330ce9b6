import type { FacilityTime } from '@halewise/core/care/slot';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { onClockIn } from '../facilities/facility-clock';
import { doctors, slots } from './tables';

/** Who is asking, and when. */
export interface Asker {
  userId: string;
  now: Date;
}

export const UNHELD = { heldBy: null, heldUntil: null };

/** Open, still ahead, and held by nobody else. */
export function isFreeFor({ userId, now }: Asker): SQL | undefined {
  const isUnheld = or(isNull(slots.heldBy), eq(slots.heldBy, userId), lte(slots.heldUntil, now.toISOString()));
  return and(eq(slots.status, 'open'), gt(slots.start, now.toISOString()), isUnheld);
}

/** The start of the first free slot of the doctor in the surrounding query. */
export function firstFreeStart(asker: Asker): SQL<string | null> {
  const isTheirs = and(eq(slots.doctorId, doctors.id), isFreeFor(asker));
  return sql`(select start from ${slots} where ${isTheirs} order by start limit 1)`.mapWith(slots.start);
}

export function nextFreeIn(timeZone: string, start: string | null): FacilityTime | null {
  return start === null ? null : onClockIn(timeZone, start);
}
