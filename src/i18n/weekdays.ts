import { addDays } from '@halewise/core/time/calendar';
import { formatDate } from './format';

const A_SUNDAY = '2001-01-07';

/** Weekdays count from 0 for Sunday, and are shown in this order. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function weekdayName(weekday: number, style: 'shortWeekday' | 'weekday' = 'shortWeekday'): string {
  return formatDate(addDays(A_SUNDAY, weekday), style);
}
