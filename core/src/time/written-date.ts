import { foldText } from '../text/fold';
import { DAY_MS, SECOND_MS } from './durations';

export type DateOrder = 'day-first' | 'month-first';

// By their first letters, in English, Spanish, Portuguese, French, German, Italian and Dutch. Weekdays are kept out.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar(?!te|di)|mrz|maa(?!n)|mrt)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei][cz]/,
];
// "14.20" and "14h20", then "2 pm".
const CLOCK_WITHOUT_COLON = / (\d\d?)[.h](\d\d)(?= |$)/;
const CLOCK_WITHOUT_MINUTES = / \d\d?(?= ?[ap]\.? ?m\.?$)/;
// A spreadsheet's bare numbers from two cells: the day, then the time as a fraction of it.
const DAY_COUNT_AND_FRACTION = /^(\d{5}) 0([.,]\d+)$/;
const CLOCK =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

type YearMonthDay = [number, number, number];

const padded = (value: number | string, digits = 2): string => String(value).padStart(digits, '0');
const fullYear = (year: number): number => (year < 100 ? 2000 + year : year);

/** From 1, or 0 for none. The last word that fits counts, because "mar" before a date can be a Tuesday. */
function monthNamedIn(text: string): number {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  return words.map((word) => MONTHS.findIndex((month) => month.test(word)) + 1).findLast(Boolean) ?? 0;
}

function dayIn(text: string, order: DateOrder): YearMonthDay | null {
  const digits = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []).map(Number);
  const named = monthNamedIn(text);
  const [a = NaN, b = NaN, c = NaN] = digits;

  if (named > 0 && digits.length === 2) return a > 31 ? [a, named, b] : [fullYear(b), named, a];
  if (named > 0 || digits.length !== 3) return null;
  if (a > 31) return [a, b, c];
  return order === 'day-first' ? [fullYear(c), b, a] : [fullYear(c), a, b];
}

/** The time and zone as the end of an ISO text. A date without a time is placed at noon, safely inside its day. */
function clockIn(match: RegExpExecArray | null, isUtc: boolean): string {
  if (!match) return 'T12:00:00';
  const [, hour = '', minute, second = '00', fraction = '', half, utcName, offsetHours, offsetMinutes = '00'] = match;
  const hourOfHalf = (Number(hour) % 12) + (half === 'p' ? 12 : 0);
  const assumedZone = utcName || isUtc ? 'Z' : '';
  const zone = offsetHours ? `${offsetHours}:${offsetMinutes}` : assumedZone;
  return `T${padded(half ? hourOfHalf : hour)}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`;
}

/** A spreadsheet's count of days, as the wall-clock text that it stands for. */
function spelledOut(serial: string): string {
  const ms = Math.round((Number(serial.replace(',', '.')) * DAY_MS) / SECOND_MS) * SECOND_MS;
  return new Date(SPREADSHEET_EPOCH + ms)
    .toISOString()
    .slice(0, /[.,]/.test(serial) ? 19 : 10)
    .toLowerCase();
}

/** Reads a date and time as apps and spreadsheets write them. Without a zone it is the phone's wall clock. */
export function readWrittenMoment(written: string, order: DateOrder, isUtc = false): Date | null {
  const text = foldText(written)
    .replace(DAY_COUNT_AND_FRACTION, '$1$2')
    .replace(CLOCK_WITHOUT_COLON, ' $1:$2')
    .replace(CLOCK_WITHOUT_MINUTES, '$&:00')
    .replace(/^\d{5}([.,]\d+)?(?= |$)/, spelledOut);
  if (/^\d{12,13}$/.test(text)) return new Date(Number(text));
  if (/^\d{9,10}$/.test(text)) return new Date(Number(text) * SECOND_MS);

  const clock = CLOCK.exec(text);
  const day = dayIn(text.slice(0, clock?.index).trim(), order);
  if (!day) return null;
  const date = `${padded(day[0], 4)}-${padded(day[1])}-${padded(day[2])}`;
  const exists = new Date(date).getUTCDate() === day[2];
  const moment = new Date(date + clockIn(clock, isUtc));
  return exists && !Number.isNaN(moment.getTime()) ? moment : null;
}
