import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate, id } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureDateErrors } from '../time/anywhere';
import { checkUp, measuredErrors, temperatureUnit } from './check-up';

export const bleeding = z.enum(['none', 'light', 'moderate', 'heavy']);
export type Bleeding = z.infer<typeof bleeding>;

export const feeding = z.enum(['breast', 'mixed', 'no_breast_milk']);
export type Feeding = z.infer<typeof feeding>;

export const postnatalCheck = checkUp
  .extend({
    /** Absent when only the birth was entered, which is also why this log has no parent. */
    pregnancyId: id.nullish(),
    temperature: z.number().optional(),
    temperatureUnit: temperatureUnit.optional(),
    bleeding: bleeding.optional(),
    feeding: feeding.optional(),
  })
  .check(fieldRule(measuredErrors));
export type PostnatalCheck = z.infer<typeof postnatalCheck>;

export const postnatalLog = defineLog({
  kind: 'postnatalCheck',
  path: '/postnatal-checks',
  entry: postnatalCheck,
  dateOf: ({ date }) => date,
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

export const feedingChange = z.object({ ...entryFields, date: calendarDate, feeding });
export type FeedingChange = z.infer<typeof feedingChange>;

/** How she feeds now, said outside a check. One entry a person, under the natural key `'own'`. */
export const feedingLog = defineLog({ kind: 'feeding', path: '/feedings', entry: feedingChange });
