import { DAY_MS } from './durations';

/** `YYYY-MM-DD`. The arithmetic here runs in UTC, where every day is 24 hours, so no time zone can move a date. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** A day that the later month lacks becomes its last: a month after 31 January is 28 February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const start = new Date(date);
  const result = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
  result.setUTCDate(Math.min(start.getUTCDate(), result.getUTCDate()));
  return result.toISOString().slice(0, 10);
}

export function wholeMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const [start, end] = [new Date(from), new Date(to)];
  const months = (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return addMonths(from, months) > to ? months - 1 : months;
}

export function wholeYearsBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.floor(wholeMonthsBetween(from, to) / 12);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The date that a moment falls on in this device's time zone. */
export function localDate(moment: Date): CalendarDate {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** The wall-clock time of a moment in this device's time zone, as `HH:mm`. */
export function localTime(moment: Date): string {
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}

/** The moment at which this device's clock shows a date and time. Noon, the default, exists on every day. */
export function localMoment(date: CalendarDate, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** The latest date anywhere on Earth (UTC+14). The server knows no phone's zone, so its "not in the future" is this. */
export function latestDateAt(moment: Date): CalendarDate {
  return new Date(moment.getTime() + (DAY_MS * 14) / 24).toISOString().slice(0, 10);
}
