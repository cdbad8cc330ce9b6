import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate, clockTime, id, requiredText, text } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';

export const MAX_TIMES_A_DAY = 6;
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function wholeNumber(least: number, most: number): z.ZodInt {
  const error = `Enter a whole number from ${least} to ${most}.`;
  return z.int(error).min(least, error).max(most, error);
}

/** What is taken and when: all that the person chooses on the form. */
export const schedule = z.object({
  drugName: requiredText(100, 'Enter the name of the medicine.'),
  /** The medicine's id in the drug directory, such as `ferrous-sulfate`. A freely typed name has none. */
  drugId: text(200).nullish(),
  labelSetId: text(100).nullish(),
  dose: requiredText(60, 'Enter the dose, such as 500 mg or 1 tablet.'),
  times: z
    .array(clockTime)
    .max(MAX_TIMES_A_DAY, `Choose ${MAX_TIMES_A_DAY} times at most.`)
    .refine((times) => new Set(times).size === times.length, 'Two of the times are the same.')
    .overwrite((times) => [...times].sort()),
  /** Weekdays, counted from 0 for Sunday. */
  days: z
    .array(wholeNumber(0, 6))
    .min(1, 'Choose at least one day.')
    .overwrite((days) => [...new Set(days)].sort()),
  /** Takes the place of `days`, counting from `startDate`. */
  everyDays: wholeNumber(2, 366).nullish(),
  /** Makes it a medicine taken as needed, with no times: the most doses in any 24 hours. */
  dailyLimit: wholeNumber(1, 24).nullish(),
  startDate: calendarDate,
  endDate: calendarDate.nullish(),
  active: z.boolean(),
});
export type Schedule = z.infer<typeof schedule>;

function isWallClock(value: string): boolean {
  return z.tuple([calendarDate, clockTime]).safeParse(value.split('T')).success;
}

const scheduleVersion = schedule.extend({
  /** The phone's wall clock when this version was saved, so that travel cannot move a dose to another version. */
  since: z.string().refine(isWallClock, 'Give a local time as YYYY-MM-DDTHH:mm.'),
  /** Times on that first day which need no dose, because one already taken stands in for each. */
  coveredTimes: z.array(clockTime).max(MAX_TIMES_A_DAY).optional(),
});
export type ScheduleVersion = z.infer<typeof scheduleVersion>;

function scheduleErrors({ times, dailyLimit, startDate, endDate }: Schedule): FieldErrors | null {
  if (endDate && endDate < startDate) return { endDate: 'The last day cannot be before the first.' };
  if (dailyLimit && times.length > 0) return { times: 'A medicine taken as needed has no times.' };
  if (!dailyLimit && times.length === 0) return { times: 'Add at least one time.' };
  return null;
}

const scheduleRule = fieldRule(scheduleErrors);

export const checkedSchedule = schedule.check(scheduleRule);

/** A medicine with its schedule as it stands now. */
export const reminder = scheduleVersion.extend(entryFields).check(scheduleRule);
export type Reminder = z.infer<typeof reminder>;

export const reminderLog = defineLog({ kind: 'reminder', path: '/reminders', entry: reminder });

export const underReminder = { log: reminderLog, idOf: (entry: { reminderId: string }) => entry.reminderId };

const keptVersion = scheduleVersion.extend({ ...entryFields, reminderId: id }).check(scheduleRule);
export type KeptVersion = z.infer<typeof keptVersion>;

/** Each version of an edited reminder is an entry of its own, so that edits on two phones both stay in the history. */
export const versionLog = defineLog<KeptVersion>({
  kind: 'reminderVersion',
  path: '/reminder-versions',
  entry: keptVersion,
  parent: underReminder,
});
