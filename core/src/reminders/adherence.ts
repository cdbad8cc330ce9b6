import type { CalendarDate } from '../time/calendar';
import type { DoseEvent, DoseStatus } from './doses';

export const ADHERENCE_DAYS = 30;

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Null before any dose has been marked or missed. It is 100 only when every dose was taken. */
  percent: number | null;
}

export function adherenceOf(events: readonly DoseEvent[]): Adherence {
  const counts = { pending: 0, taken: 0, skipped: 0, missed: 0 };
  for (const { status, isAsNeeded } of events) {
    if (!isAsNeeded) counts[status] += 1;
  }
  const { taken, skipped, missed } = counts;
  const due = taken + skipped + missed;
  const ceiling = taken === due ? 100 : 99;
  return { taken, skipped, missed, percent: due === 0 ? null : Math.min(ceiling, Math.round((100 * taken) / due)) };
}

const MOST_TELLING_FIRST: DoseStatus[] = ['missed', 'pending', 'skipped', 'taken'];

/** One status for each day that has scheduled doses. A day is `taken` only when all of them are. */
export function statusByDay(events: readonly DoseEvent[]): Map<CalendarDate, DoseStatus> {
  const days = new Map<CalendarDate, DoseStatus>();
  for (const { date, status, isAsNeeded } of events) {
    const tellsMore = MOST_TELLING_FIRST.indexOf(status) <= MOST_TELLING_FIRST.indexOf(days.get(date) ?? 'taken');
    if (tellsMore && !isAsNeeded) days.set(date, status);
  }
  return days;
}
