import {
  fromMetric,
  poundsAndOunces,
  toMetric,
  weightUnit,
  type BodyUnit,
  type LengthUnit,
  type WeightUnit,
} from '@halewise/core/numbers/body-units';
import { roundTo } from '@halewise/core/numbers/decimal';
import type { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { useUnits } from '@/src/store/preferences';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';

export interface BodyUnits {
  weight: WeightUnit;
  length: LengthUnit;
}

/** Reports are read by clinicians, whatever the person's own units. */
export const METRIC: BodyUnits = { weight: 'kg', length: 'cm' };

/** The unit last chosen beside a baby's weight. */
export const babyWeightUnit = defineLocalValue('babyWeightUnit', weightUnit.nullable(), null);

/** People who weigh in pounds measure in inches. */
export function useAdultUnits(): BodyUnits {
  const [{ weight }] = useUnits();
  return { weight, length: weight === 'lb' ? 'in' : 'cm' };
}

export function useBabyUnits(): BodyUnits {
  const { weight, length } = useAdultUnits();
  const [chosen] = useLocalValue(babyWeightUnit);
  return { weight: chosen ?? weight, length };
}

/** A stored weight or length as a field's text. */
export function typedIn(unit: BodyUnit, metric: number | null | undefined, decimals = 2): string {
  return typeof metric === 'number' ? formatNumber(roundTo(fromMetric(metric, unit), decimals)) : '';
}

/** Reads a field typed in `unit` as kilograms or centimetres. An empty field is undefined. */
export function typedMetric(unit: BodyUnit): z.ZodType<number | undefined, string> {
  return optionalTypedNumber.transform((value) => (value === undefined ? undefined : toMetric(value, unit)));
}

export function formatIn(unit: BodyUnit, metric: number, decimals = 1): string {
  return `${typedIn(unit, metric, decimals)} ${unit}`;
}

export function formatBabyWeight(unit: WeightUnit, weightKg: number): string {
  if (unit !== 'lb') return formatIn(unit, weightKg, 3);
  const { pounds, ounces } = poundsAndOunces(weightKg);
  return copy.baby.weight.poundsAndOunces(pounds, formatNumber(ounces));
}
