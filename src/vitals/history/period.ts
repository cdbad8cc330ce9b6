import { addDays, localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import { DAY_MS } from '@halewise/core/time/durations';
import { formatClockTime, formatDate } from '@/src/i18n/format';
import type { Tick } from '@/src/ui/chart/picture';

/** Whole days on the phone's calendar, both included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

const HOURS_MARKED = ['06:00', '12:00', '18:00'];
const NAME_MONTHS_FROM_MS = 200 * DAY_MS;

export function lastDays(days: number, today: CalendarDate): Period {
  return { from: addDays(today, 1 - days), to: today };
}

export function startOf({ from }: Period): Date {
  return localMoment(from, '00:00');
}

export function timeAxis(period: Period): { xDomain: [number, number]; xTicks: Tick[] } {
  const [start, end] = [startOf(period).getTime(), localMoment(addDays(period.to, 1), '00:00').getTime() - 1];
  const style = end - start > NAME_MONTHS_FROM_MS ? 'shortMonthYear' : 'short';
  const hours = HOURS_MARKED.map((time) => ({
    value: localMoment(period.to, time).getTime(),
    label: formatClockTime(time),
  }));
  const dates = [start, (start + end) / 2, end].map((value) => ({
    value,
    label: formatDate(localDate(new Date(value)), style),
  }));
  return { xDomain: [start, end], xTicks: period.from === period.to ? hours : dates };
}
