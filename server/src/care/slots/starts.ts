import { daysOf, timesOf, type WeeklyPattern } from '@halewise/core/care/weekly-pattern';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import { DAY_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { addMinutes } from 'date-fns/addMinutes';
import { instantIn, onClockIn } from '../../facilities/facility-clock';

function clocksChangeOn(day: CalendarDate, timeZone: string): boolean {
  const startOf = (date: CalendarDate): number => Date.parse(instantIn(timeZone, date, '00:00'));
  return startOf(addDays(day, 1)) - startOf(day) !== DAY_MS;
}

/** Looking a time up in a zone is slow, so only the day's first is. */
function startsOnOrdinaryDay(pattern: WeeklyPattern, day: CalendarDate, timeZone: string): string[] {
  const first = instantIn(timeZone, day, pattern.from);
  return timesOf(pattern).map((_, place) => addMinutes(first, place * pattern.minutes).toISOString());
}

/** When the clocks go forward, some times do not exist, and one may come before the last visit has ended. */
function startsAcrossClockChange(pattern: WeeklyPattern, day: CalendarDate, timeZone: string): string[] {
  const starts: string[] = [];
  let freeFrom = -Infinity;
  for (const time of timesOf(pattern)) {
    const start = instantIn(timeZone, day, time);
    if (Date.parse(start) < freeFrom || onClockIn(timeZone, start).time !== time) continue;
    starts.push(start);
    freeFrom = Date.parse(start) + pattern.minutes * MINUTE_MS;
  }
  return starts;
}

export function startsOf(pattern: WeeklyPattern, timeZone: string): string[] {
  return daysOf(pattern).flatMap((day) =>
    clocksChangeOn(day, timeZone)
      ? startsAcrossClockChange(pattern, day, timeZone)
      : startsOnOrdinaryDay(pattern, day, timeZone),
  );
}
