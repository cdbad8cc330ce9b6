import { z } from 'zod';

const NUL_OR_HALF_A_CHARACTER = /[\0\ud800-\udfff]/u;

const isBelievableYear = (value: string): boolean => value >= '1900' && value < '2200';
const unbelievableYear = { error: 'Check the year.', abort: true };

export const id = z.uuid().toLowerCase();

/** A day on the calendar as `YYYY-MM-DD`. It is the same day in every time zone. */
export const calendarDate = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .refine(isBelievableYear, unbelievableYear);

/** A moment in time. Any offset is accepted; it is kept in UTC, so instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.', abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(isBelievableYear, unbelievableYear);

/** A wall-clock time as `HH:mm`. */
export const clockTime = z.iso.time({ precision: -1, error: 'Choose a time.' });

export function text(maxLength: number): z.ZodString {
  return z
    .string({ error: 'Fill this in.' })
    .trim()
    .max(maxLength, `Keep this to ${maxLength} characters.`)
    .refine((value) => !NUL_OR_HALF_A_CHARACTER.test(value), 'This holds a character that cannot be stored.');
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return text(maxLength).min(1, whenEmpty);
}

export const email = z
  .string({ error: 'Enter your e-mail address.' })
  .trim()
  .toLowerCase()
  .max(254, { error: 'That address is too long.', abort: true })
  .regex(z.regexes.email, 'That does not look like an e-mail address.');

export const idParams = z.object({ id });

/** The body of a 204 answer. */
export const noContent = z.void();
