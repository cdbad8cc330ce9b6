import { daysBetween, wholeYearsBetween, type CalendarDate } from '@halewise/core/time/calendar';
import { z } from 'zod';

export const ageUnit = z.enum(['year', 'month', 'week', 'day']);
type AgeUnit = z.infer<typeof ageUnit>;

export const UNITS_A_YEAR: Record<AgeUnit, number> = { year: 1, month: 12, week: 365.25 / 7, day: 365.25 };

/** A unit is used from two of it on: 18 months, but 2 years. */
const USED_FROM = 2;
// Seven months, stored as 7/12 of a year, must not come back as 6.999… months.
const ROUNDING_SLACK = 1e-9;

export function inHandiestUnit(years: number): { amount: number; unit: AgeUnit } {
  const amountIn = (unit: AgeUnit): number => Math.floor(years * UNITS_A_YEAR[unit] + ROUNDING_SLACK);
  const unit = ageUnit.options.find((one) => amountIn(one) >= USED_FROM) ?? 'day';
  return { amount: amountIn(unit), unit };
}

export function ageOn(birthDate: CalendarDate, today: CalendarDate): number {
  const years = wholeYearsBetween(birthDate, today);
  return years >= USED_FROM ? years : daysBetween(birthDate, today) / UNITS_A_YEAR.day;
}
