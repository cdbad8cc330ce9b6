import { addDays, daysBetween, localDate, localMoment, localTime, type CalendarDate } from '../time/calendar';
import type { Schedule, ScheduleVersion } from './reminder';

/** A date and a time on the wall clock. It names the same dose in every time zone. */
export interface Slot {
  date: CalendarDate;
  time: string;
}

/**
 * The moment that a wall-clock time falls on in this device's zone.
 * A time that a clock change skips falls that much later; one that it repeats falls on its first turn.
 */
export function doseInstant({ date, time }: Slot): Date {
  return localMoment(date, time);
}

export function slotAt(moment: Date): Slot {
  return { date: localDate(moment), time: localTime(moment) };
}

/** `YYYY-MM-DDTHH:mm`, which sorts as text. */
export function slotKey({ date, time }: Slot): string {
  return `${date}T${time}`;
}

export function slotOfKey(key: string): Slot {
  const [date = '', time = ''] = key.split('T');
  return { date, time };
}

/** The last time, up to a moment, that the clock showed `time`. */
export function latestSlotAt(time: string, moment: Date): Slot {
  return { date: addDays(localDate(moment), time <= localTime(moment) ? 0 : -1), time };
}

export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export const laterOf = (one: string, other: string): string => (one > other ? one : other);

function* dueDates({ startDate, endDate, everyDays, days }: Schedule, from: CalendarDate): Generator<CalendarDate> {
  const step = everyDays ?? 1;
  const stepsPassed = Math.max(0, Math.ceil(daysBetween(startDate, from) / step));
  for (let date = addDays(startDate, stepsPassed * step); !endDate || date <= endDate; date = addDays(date, step)) {
    if (everyDays || days.includes(weekdayOf(date))) yield date;
  }
}

/** A version's doses from a date on, in order. It has none up to the minute that it was saved, and may have no last. */
export function* slotsFrom(version: ScheduleVersion, from: CalendarDate): Generator<Slot> {
  const { active, times, since, coveredTimes = [] } = version;
  if (!active || times.length === 0) return;
  const firstDate = slotOfKey(since).date;
  const firstTimes = times.filter((time) => slotKey({ date: firstDate, time }) > since && !coveredTimes.includes(time));
  for (const date of dueDates(version, laterOf(from, firstDate))) {
    for (const time of date === firstDate ? firstTimes : times) yield { date, time };
  }
}
