import { z } from 'zod';
import { calendarDate, clockTime } from '../contracts/fields';
import { addDays, type CalendarDate } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';

export const MAX_SLOTS_AT_ONCE = 3000;
const MIN_SLOT_MINUTES = 5;
const MAX_SLOT_MINUTES = 240;
const MAX_WEEKS = 26;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number): string => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

export const weeklyPattern = z
  .object({
    /** From 0 for Sunday, as `Date` counts them. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
    from: clockTime,
    to: clockTime,
    minutes: z.int().min(MIN_SLOT_MINUTES).max(MAX_SLOT_MINUTES),
    firstDay: calendarDate,
    weeks: z.int().min(1).max(MAX_WEEKS),
  })
  .refine(({ from, to, minutes }) => minutesOf(to) - minutesOf(from) >= minutes, {
    path: ['to'],
    error: 'End late enough for at least one visit.',
  });
export type WeeklyPattern = z.infer<typeof weeklyPattern>;

export const patternResult = z.object({
  added: z.int(),
  /** Times that were left out because the doctor already has a slot then. */
  overlapping: z.int(),
});
export type PatternResult = z.infer<typeof patternResult>;

export function daysOf({ firstDay, weeks, weekdays }: WeeklyPattern): CalendarDate[] {
  const days = Array.from({ length: weeks * 7 }, (_, place) => addDays(firstDay, place));
  return days.filter((day) => weekdays.includes(new Date(day).getUTCDay()));
}

/** The start of each whole visit that fits into a day's hours. */
export function timesOf({ from, to, minutes }: WeeklyPattern): string[] {
  const visits = Math.floor((minutesOf(to) - minutesOf(from)) / minutes);
  return Array.from({ length: visits }, (_, place) => timeOf(minutesOf(from) + place * minutes));
}

export function slotCountOf(pattern: WeeklyPattern): number {
  return daysOf(pattern).length * timesOf(pattern).length;
}
