import type { CalendarDate } from '@halewise/core/time/calendar';
import type { AppState } from '@/src/store/store';

/** Whether the maternal limits apply to the signed-in person on a date. */
export function selectIsMaternalOn(_state: AppState, _date: CalendarDate): boolean {
  return false;
}
