import { areInOrder, LIMIT_NAMES, withOverrides, type LimitName, type Limits } from '@halewise/core/vitals/limits';
import { fromStandardUnit, toStandardUnit, type Measure, type VitalUnit } from '@halewise/core/vitals/measures';
import { rangeError } from '@halewise/core/vitals/plausible';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';

export type TypedLimits = Record<LimitName, string>;

export function typedLimits(limits: Limits, unit: VitalUnit): TypedLimits {
  const typed = (limit?: number): string => (limit === undefined ? '' : formatNumber(fromStandardUnit(limit, unit)));
  return {
    critLow: typed(limits.critLow),
    warnLow: typed(limits.warnLow),
    warnHigh: typed(limits.warnHigh),
    critHigh: typed(limits.critHigh),
  };
}

/** Reads limits typed in the person's unit. With the defaults that they leave in place, they must be in order. */
export function thresholdForm(measure: Measure, unit: VitalUnit, defaults: Limits): z.ZodType<Limits, TypedLimits> {
  const limit = optionalTypedNumber.transform((typed, context) => {
    const value = typed === undefined ? undefined : toStandardUnit(typed, unit);
    const error = value !== undefined && rangeError(measure, value, unit);
    if (error) context.addIssue(error);
    return value;
  });

  return z.object({ critLow: limit, warnLow: limit, warnHigh: limit, critHigh: limit }).superRefine((own, context) => {
    if (areInOrder(withOverrides(defaults, own))) return;
    const typedNames = LIMIT_NAMES.filter((name) => own[name] !== undefined);
    const culprit = typedNames.find((name) => areInOrder({ ...withOverrides(defaults, own), [name]: undefined }));
    context.addIssue({
      code: 'custom',
      path: [culprit ?? typedNames[0] ?? 'root'],
      message: copy.vitals.thresholds.outOfOrder,
    });
  });
}
