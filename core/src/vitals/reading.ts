import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { instant, text } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { futureTimeErrors } from '../time/anywhere';
import { measure, vitalType, vitalUnit } from './measures';
import { valueErrors } from './plausible';

export const alertLevel = z.enum(['none', 'warn', 'critical']);
export type AlertLevel = z.infer<typeof alertLevel>;

export const posture = z.enum(['seated', 'lying', 'standing']);
export const arm = z.enum(['left', 'right']);
export const mealTiming = z.enum(['fasting', 'before_meal', 'one_hour_after', 'two_hours_after']);
export type MealTiming = z.infer<typeof mealTiming>;

export const MAX_NOTE_LENGTH = 500;

export const reading = z
  .object({
    ...entryFields,
    type: vitalType,
    value1: z.number(),
    value2: z.number().nullish(),
    unit: vitalUnit,
    takenAt: instant,
    /** The level that the person was shown. Later changes to their limits leave it alone. */
    alertLevel,
    /** The limit behind that level, in the standard unit. */
    crossed: z.object({ measure, direction: z.enum(['low', 'high']), limit: z.number() }).optional(),
    note: text(MAX_NOTE_LENGTH).optional(),
    posture: posture.optional(),
    arm: arm.optional(),
    meal: mealTiming.optional(),
    /** Her answer, after a raised pressure in or soon after pregnancy, about signs of pre-eclampsia. */
    hasPreEclampsiaSigns: z.boolean().optional(),
    /** Entered or imported too long after it was taken to be an emergency now. */
    isBackdated: z.boolean().optional(),
    acknowledgedAt: instant.optional(),
  })
  .check(fieldRule(valueErrors));
export type Reading = z.infer<typeof reading>;

export const vitalLog = defineLog<Reading>({
  kind: 'vital',
  path: '/vitals',
  entry: reading,
  dateOf: ({ takenAt }) => takenAt,
  errorsAt: futureTimeErrors,
});
