import { TZDate, tzOffset } from '@date-fns/tz';
import type { FacilityTime } from '@halewise/core/care/slot';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { MINUTE_MS } from '@halewise/core/time/durations';

export function onClockIn(timeZone: string, start: string): FacilityTime {
  const shifted = new Date(Date.parse(start) + tzOffset(timeZone, new Date(start)) * MINUTE_MS).toISOString();
  return { start, date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** The instant at which a zone's clocks show a date and time. A time that they skip moves on with them. */
export function instantIn(timeZone: string, date: CalendarDate, time: string): string {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date} ${time}`.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
}
