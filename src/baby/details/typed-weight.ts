import { likelyWeightUnit } from '@halewise/core/baby/growth-entry';
import {
  OUNCES_PER_POUND,
  poundsAndOunces,
  toMetric,
  weightUnit,
  type WeightUnit,
} from '@halewise/core/numbers/body-units';
import { parseDecimal } from '@halewise/core/numbers/decimal';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';
import { typedIn } from '../units';

const weightAsTyped = z.object({ unit: weightUnit, amount: z.string(), ounces: z.string() });
export type TypedWeight = z.infer<typeof weightAsTyped>;

// No scale shows parts of a gram, so the mark in "3,400 g" groups thousands.
const GROUPED_THOUSANDS = /^\s*(\d{1,2})[,. ](\d{3})\s*$/;

function tidied({ unit, amount, ounces }: TypedWeight): TypedWeight {
  return {
    unit,
    amount: unit === 'g' ? amount.replace(GROUPED_THOUSANDS, '$1$2') : amount,
    ounces: unit === 'lb' ? ounces : '',
  };
}

/** A baby's weight in kilograms, however it was typed. An empty field is undefined. */
export const typedWeight = weightAsTyped
  .transform(tidied)
  .pipe(z.object({ unit: weightUnit, amount: optionalTypedNumber, ounces: optionalTypedNumber }))
  .refine(({ amount, ounces = 0 }) => !amount || ounces < OUNCES_PER_POUND, copy.baby.weight.tooManyOunces)
  .transform(({ unit, amount, ounces }) =>
    (amount ?? ounces) === undefined ? undefined : toMetric((amount ?? 0) + (ounces ?? 0) / OUNCES_PER_POUND, unit),
  );

export function typedWeightFrom(unit: WeightUnit, weightKg?: number): TypedWeight {
  if (unit !== 'lb' || weightKg === undefined) return { unit, amount: typedIn(unit, weightKg, 3), ounces: '' };
  const { pounds, ounces } = poundsAndOunces(weightKg);
  return { unit, amount: formatNumber(pounds), ounces: formatNumber(ounces) };
}

export function suggestedUnit(typed: TypedWeight): WeightUnit | null {
  const amount = parseDecimal(tidied(typed).amount);
  return amount ? likelyWeightUnit(amount, typed.unit) : null;
}
