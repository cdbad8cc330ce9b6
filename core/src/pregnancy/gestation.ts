import { addDays, daysBetween, type CalendarDate } from '../time/calendar';

const TERM_DAYS = 280;
export const PRETERM_BEFORE_DAYS = 37 * 7;
/** WHO asks her to return in this week if she has not given birth. */
export const LATE_FROM_WEEK = 41;

export interface WeeksAndDays {
  weeks: number;
  days: number;
}

export type Trimester = 1 | 2 | 3;

export function dueDateOf(dating: { lmpDate: CalendarDate; scanDueDate?: CalendarDate }): CalendarDate {
  return dating.scanDueDate ?? addDays(dating.lmpDate, TERM_DAYS);
}

/** Counted back from the due date, so that a scan's correction moves the weeks with it. */
export function gestationDays(dueDate: CalendarDate, on: CalendarDate): number {
  return Math.max(0, TERM_DAYS - daysBetween(on, dueDate));
}

export function gestationalAge(dueDate: CalendarDate, on: CalendarDate): WeeksAndDays {
  const total = gestationDays(dueDate, on);
  return { weeks: Math.floor(total / 7), days: total % 7 };
}

/** From 0 at the last period to 1 from the due date on. */
export function shareOfTerm(dueDate: CalendarDate, on: CalendarDate): number {
  return Math.min(1, gestationDays(dueDate, on) / TERM_DAYS);
}

export function firstDayOfWeek(dueDate: CalendarDate, week: number): CalendarDate {
  return addDays(dueDate, week * 7 - TERM_DAYS);
}

export function trimesterOf(weeks: number): Trimester {
  if (weeks >= 28) return 3;
  return weeks >= 14 ? 2 : 1;
}
