import { daysBetween, localDate, localTime, type CalendarDate } from '@halewise/core/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { common } from './common';

/** A day without a clock change anywhere, for showing a time that has no date. */
export const ANY_DAY = '2001-01-15';

const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';

const DATE_STYLES = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
  withWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  day: { day: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Making an Intl formatter is slow, so each is made once. */
function madeOnce<Key, Made>(make: (key: Key) => Made): (key: Key) => Made {
  const made = new Map<Key, Made>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

// These format wall-clock values as if in UTC, because a formatter keeps the zone it was made in when the phone travels.
const dateFormat = madeOnce(
  (style: DateStyle) => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);
const numberFormat = madeOnce(
  (decimals: number | undefined) =>
    new Intl.NumberFormat(undefined, {
      useGrouping: false,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);
const moneyFormat = madeOnce((currency: string) => new Intl.NumberFormat(undefined, { style: 'currency', currency }));

export function formatDate(date: CalendarDate, style: Exclude<DateStyle, 'time'> = 'full'): string {
  const words = dateFormat(style).format(new Date(date));
  return style === 'short' ? words.replace(/ /g, NO_BREAK_SPACE) : words;
}

export function formatClockTime(time: string): string {
  return dateFormat('time').format(new Date(`${ANY_DAY}T${time}:00Z`));
}

export const CLOCK_HAS_AM_PM = formatClockTime('10:00').length > '10:00'.length;

export function formatTime(instant: string | Date): string {
  return formatClockTime(localTime(new Date(instant)));
}

/** "Today", "Yesterday", "Tomorrow", or the date, with its year when that is not this one. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const nearby = common.nearbyDays[daysBetween(today, date) + 1];
  return nearby ?? formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'full');
}

export function formatMoment(instant: string | Date, now: Date): string {
  return `${formatDay(localDate(new Date(instant)), localDate(now))}, ${formatTime(instant)}`;
}

/** "just now", "5 min ago", "3 hours ago", "2 days ago". */
export function formatAge(instant: string | Date, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return common.justNow;
  if (ageMs < HOUR_MS) return common.minutesAgo(Math.floor(ageMs / MINUTE_MS));
  if (ageMs < DAY_MS) return common.hoursAgo(Math.floor(ageMs / HOUR_MS));
  return common.daysAgo(Math.floor(ageMs / DAY_MS));
}

/** Minutes and seconds, such as "4:42". */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** With the locale's decimal mark and no grouping, so that it can go back into a field. */
export function formatNumber(value: number, decimals?: number): string {
  return numberFormat(decimals).format(value);
}

export function formatMoney(amount: number, currency: string): string {
  return moneyFormat(currency).format(amount);
}

/** An address that is too long for its line then breaks before its @ or any dot but the last, and not inside a word. */
export function formatEmail(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}

/** The parts of a row's detail line that exist, with dots between them. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
