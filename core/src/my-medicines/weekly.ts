import type { Schedule } from '../reminders/reminder';

const DAYS_A_WEEK = 7;

export type Frequency = Pick<Schedule, 'days' | 'everyDays' | 'dailyLimit'>;

/** Counts days and not times, because a weekly dose is sometimes split over one day. */
export function isMoreThanWeekly({ days, everyDays, dailyLimit }: Frequency): boolean {
  if (dailyLimit) return true;
  return everyDays ? everyDays < DAYS_A_WEEK : days.length > 1;
}
