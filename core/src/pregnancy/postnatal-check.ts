import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate, id } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureDateErrors } from '../time/anywhere';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { checkUp, measuredErrors, temperatureUnit } from './check-up';
import { pregnancyLog } from './pregnancy';

export const bleeding = z.enum(['none', 'light', 'moderate', 'heavy']);

export const feeding = z.enum(['breast', 'mixed', 'no_breast_milk']);
export type Feeding = z.infer<typeof feeding>;

const postnatalCheck = checkUp
  .extend({
    /** Absent when only the birth was entered. */
    pregnancyId: id.nullish(),
    temperature: z.number().optional(),
    temperatureUnit: temperatureUnit.optional(),
    bleeding: bleeding.optional(),
    feeding: feeding.optional(),
  })
  .check(fieldRule(measuredErrors));
export type PostnatalCheck = z.infer<typeof postnatalCheck>;

export const postnatalLog = defineLog<PostnatalCheck>({
  kind: 'postnatalCheck',
  path: '/postnatal-checks',
  entry: postnatalCheck,
  dateOf: ({ date }) => date,
  parent: { log: pregnancyLog, idOf: ({ pregnancyId }) => pregnancyId ?? undefined },
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

/** Whether the bleeding that she last recorded, today or yesterday, was heavy. */
export function isBleedingHeavily(checks: readonly PostnatalCheck[], today: CalendarDate): boolean {
  const recent = checks.filter((check) => check.bleeding && daysBetween(check.date, today) <= 1);
  return lastRecorded(recent)?.bleeding === 'heavy';
}

/** The entry with the latest date; of two on one day, the one written last. */
export function lastRecorded<Entry extends { date: CalendarDate; editedAt: string }>(
  entries: Entry[],
): Entry | undefined {
  return [...entries].sort((a, b) => (a.date + a.editedAt < b.date + b.editedAt ? -1 : 1)).at(-1);
}

const feedingChange = z.object({ ...entryFields, date: calendarDate, feeding });

/** How she feeds now, said outside a check. One entry a person, under the natural key `'own'`. */
export const feedingLog = defineLog({ kind: 'feeding', path: '/feedings', entry: feedingChange });
