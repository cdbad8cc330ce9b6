import type { CalendarDate } from '@halewise/core/time/calendar';
import { formatDate } from '@/src/i18n/format';

/** "December", with its year when that is not this one. */
export function monthHeading(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');
}
