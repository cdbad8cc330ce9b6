import { addDays, localDate } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { DoseEvent } from './doses';
import type { DoseMark } from './mark';
import { doseInstant, type Slot } from './slots';

export const SNOOZE_MINUTES = 10;
export const DAYS_BEFORE_A_READING = 2;
const EARLY_MS = 2 * HOUR_MS;
const LAST_NIGHT_MS = 4 * HOUR_MS;

export function msSinceDue(slot: Slot, now: Date): number {
  return now.getTime() - doseInstant(slot).getTime();
}

/** So long before its time that marking it taken is more likely a slip of the thumb. */
export function isWellAhead(slot: Slot, now: Date): boolean {
  return msSinceDue(slot, now) < -EARLY_MS;
}

export function isDueNow(dose: DoseEvent, now: Date): boolean {
  return dose.status === 'pending' && !isWellAhead(dose, now);
}

/** Today's doses, and just after midnight those of late last night too. */
export function isOnTodaysList(slot: Slot, now: Date): boolean {
  const today = localDate(now);
  return slot.date === today || (slot.date < today && msSinceDue(slot, now) < LAST_NIGHT_MS);
}

export function todaysDoses(events: readonly DoseEvent[], now: Date): DoseEvent[] {
  return events.filter((dose) => isOnTodaysList(dose, now));
}

/** Of one medicine's doses, the one to act on: one that is due about now, else the last missed, else the next. */
export function doseAtHand(doses: readonly DoseEvent[], now: Date): DoseEvent | undefined {
  const next = doses.find(({ status }) => status === 'pending');
  if (next && isDueNow(next, now)) return next;
  return doses.findLast(({ status }) => status === 'missed') ?? next;
}

/** The moment meant by a clock time given for a dose: 00:10 for a dose at 23:30 is on the next day. */
export function momentTaken(slot: Slot, time: string, now: Date): Date {
  const sameDay = doseInstant({ date: slot.date, time });
  const nextDay = doseInstant({ date: addDays(slot.date, 1), time });
  return msSinceDue(slot, sameDay) < -DAY_MS / 2 && nextDay <= now ? nextDay : sameDay;
}

export function missedBefore(events: readonly DoseEvent[], readingTime: Date): DoseEvent[] {
  return events.filter((dose) => {
    const ageMs = msSinceDue(dose, readingTime);
    return dose.status === 'missed' && ageMs >= 0 && ageMs <= DAYS_BEFORE_A_READING * DAY_MS;
  });
}

export interface Allowance {
  takenIn24Hours: number;
  /** Null while another dose is within the limit. */
  nextAllowedAt: Date | null;
}

/** Where one medicine's marks stand against its limit for any 24 hours. */
export function allowanceOf(dailyLimit: number, marks: readonly DoseMark[], now: Date): Allowance {
  const countedUntil = marks
    .filter(({ status }) => status === 'taken')
    .map(({ actedAt }) => Date.parse(actedAt) + DAY_MS)
    .filter((until) => until > now.getTime())
    .sort((a, b) => a - b);
  const freedAt = countedUntil.at(-dailyLimit);
  return { takenIn24Hours: countedUntil.length, nextAllowedAt: freedAt ? new Date(freedAt) : null };
}
