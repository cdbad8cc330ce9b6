import { correctedFrom, type BirthDates } from '@halewise/core/baby/age';
import type { BabyTemperature } from '@halewise/core/baby/temperature';
import { daysBetween, wholeMonthsBetween, type CalendarDate } from '@halewise/core/time/calendar';
import { formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';

const words = copy.baby.age;
const WEEKS_FROM_DAY = 14;
const MONTHS_FROM_MONTH = 4;
const YEARS_FROM_MONTH = 24;

export function formatSpan(from: CalendarDate, to: CalendarDate): string {
  const [days, months] = [daysBetween(from, to), wholeMonthsBetween(from, to)];
  if (days < WEEKS_FROM_DAY) return words.days(days);
  if (months < MONTHS_FROM_MONTH) return words.weeks(Math.floor(days / 7));
  return months < YEARS_FROM_MONTH ? words.months(months) : words.years(Math.floor(months / 12));
}

/** "4 months old", or "16 weeks old, 8 weeks corrected". */
export function describeAge(baby: BirthDates, on: CalendarDate): string {
  const actual = on <= baby.birthDate ? words.bornToday : words.old(formatSpan(baby.birthDate, on));
  const dueDate = correctedFrom(baby, on);
  if (!dueDate) return actual;
  return on < dueDate
    ? words.beforeDueDate(actual, formatSpan(on, dueDate))
    : words.corrected(actual, formatSpan(dueDate, on));
}

/** "14 December", with the year only when the date is over half a year away. */
export function formatNearDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, Math.abs(wholeMonthsBetween(today, date)) <= 6 ? 'dayMonth' : 'full');
}

export function formatTemperature({ temperature, temperatureUnit }: BabyTemperature): string {
  return formatWithUnit({ value1: temperature, unit: temperatureUnit });
}
