import type { FieldErrors } from '../contracts/error';
import { latestDateAt, type CalendarDate } from './calendar';
import { HOUR_MS, MINUTE_MS } from './durations';

const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** The earliest date anywhere on Earth (UTC−12). */
export function earliestDateAt(moment: Date): CalendarDate {
  return new Date(moment.getTime() - 12 * HOUR_MS).toISOString().slice(0, 10);
}

/** Whether a moment falls on a date in some time zone. */
export function isSomewhereOn(date: CalendarDate, moment: Date): boolean {
  return earliestDateAt(moment) <= date && date <= latestDateAt(moment);
}

/** Names the first of these fields whose date had not begun in any time zone. */
export function futureDateErrors(
  dates: Record<string, CalendarDate | null | undefined>,
  madeAt: Date,
): FieldErrors | null {
  const future = Object.entries(dates).find(([, date]) => date && date > latestDateAt(madeAt));
  return future ? { [future[0]]: 'That day is still to come.' } : null;
}

/** Refuses a measurement timed after its entry was made, beyond what two clocks may differ by. */
export function futureTimeErrors({ takenAt }: { takenAt: string }, madeAt: Date): FieldErrors | null {
  return Date.parse(takenAt) > madeAt.getTime() + CLOCK_TOLERANCE_MS
    ? { takenAt: 'That time is still to come.' }
    : null;
}
