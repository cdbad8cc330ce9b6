import { gestationDays, PRETERM_BEFORE_DAYS } from '../pregnancy/gestation';
import { addMonths, daysBetween, type CalendarDate } from '../time/calendar';
import type { Baby } from './baby';

const VERY_PRETERM_BEFORE_DAYS = 32 * 7;

export type BirthDates = Pick<Baby, 'birthDate' | 'dueDate'>;

/**
 * The due date, while a preterm baby's age is counted from it: until one year for a birth at 32 to 36 weeks, and
 * until two for an earlier one (WHO, Pocket Book of Primary Health Care, 2022). Otherwise null.
 */
export function correctedFrom({ birthDate, dueDate }: BirthDates, on: CalendarDate): CalendarDate | null {
  if (!dueDate) return null;
  const gestation = gestationDays(dueDate, birthDate);
  const correctedUntil = addMonths(birthDate, gestation < VERY_PRETERM_BEFORE_DAYS ? 24 : 12);
  return gestation < PRETERM_BEFORE_DAYS && on < correctedUntil ? dueDate : null;
}

/** The age that growth is judged by. It is negative for a preterm baby before the due date. */
export function growthAgeDays(baby: BirthDates, on: CalendarDate): number {
  return daysBetween(correctedFrom(baby, on) ?? baby.birthDate, on);
}
