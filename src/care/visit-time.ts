import type { FacilityTime } from '@halewise/core/care/slot';
import { daysBetween, type CalendarDate } from '@halewise/core/time/calendar';
import { formatClockTime, formatDate, formatDay } from '@/src/i18n/format';

/** A weekday while that can mean only one day, and a date after that. */
export function formatComingDay(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, daysBetween(today, date) < 7 ? 'weekday' : 'short');
}

/** "Today 15:30", "Monday 11:20", "21 Jan 09:00". */
export function formatSoon({ date, time }: FacilityTime, today: CalendarDate): string {
  const day = daysBetween(today, date) <= 1 ? formatDay(date, today) : formatComingDay(date, today);
  return `${day} ${formatClockTime(time)}`;
}

/** "Tomorrow, 10:40", "Friday 8 January, 10:40". */
export function formatVisitTime({ date, time }: FacilityTime, today: CalendarDate): string {
  return `${formatDay(date, today)}, ${formatClockTime(time)}`;
}
