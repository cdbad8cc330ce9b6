import { z } from 'zod';
import { calendarDate, id } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { toMetric, type WeightUnit } from '../numbers/body-units';
import { futureDateErrors } from '../time/anywhere';
import { underBaby } from './baby';
import { vaccineName } from './vaccination';

function between(min: number, max: number, message: string): z.ZodNumber {
  return z.number({ error: 'Enter a number.' }).min(min, message).max(max, message);
}

export const childWeightKg = between(0.2, 60, 'A weight must be between 0.2 and 60 kg (7 oz and 132 lb).');
export const childLengthCm = between(20, 160, 'A length must be between 20 and 160 cm (8 and 62 in).');
export const childHeadCm = between(15, 65, 'A head must measure between 15 and 65 cm (6 and 25 in).');

export const growthEntry = z.object({
  ...entryFields,
  babyId: id,
  date: calendarDate,
  weightKg: childWeightKg,
  lengthCm: childLengthCm.nullish(),
  headCm: childHeadCm.nullish(),
  /** Those given that day. */
  vaccines: z.array(vaccineName).max(40).optional(),
});
export type GrowthEntry = z.infer<typeof growthEntry>;

export const growthLog = defineLog<GrowthEntry>({
  kind: 'growthEntry',
  path: '/growth-entries',
  entry: growthEntry,
  dateOf: ({ date }) => date,
  parent: underBaby,
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

/** The unit that an impossible weight was probably meant in: 3400 is grams, and 3.4 is kilograms. */
export function likelyWeightUnit(amount: number, typedUnit: WeightUnit): WeightUnit | null {
  const fits = (unit: WeightUnit): boolean => childWeightKg.safeParse(toMetric(amount, unit)).success;
  return fits(typedUnit) ? null : ((['g', 'kg'] as const).find(fits) ?? null);
}
