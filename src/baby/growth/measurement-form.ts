import { childHeadCm, childLengthCm, childWeightKg, type GrowthEntry } from '@halewise/core/baby/growth-entry';
import { calendarDate } from '@halewise/core/contracts/fields';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { typedWeight, typedWeightFrom, type TypedWeight } from '../details/typed-weight';
import { typedIn, typedMetric, type BodyUnits } from '../units';

export interface TypedMeasurement {
  date: CalendarDate;
  weightKg: TypedWeight;
  lengthCm: string;
  headCm: string;
  vaccines: string[];
}

export type CheckedMeasurement = Pick<GrowthEntry, keyof TypedMeasurement>;

export function measurementForm(
  birthDate: CalendarDate,
  units: BodyUnits,
): z.ZodType<CheckedMeasurement, TypedMeasurement> {
  return z.object({
    date: calendarDate.refine((date) => date >= birthDate, copy.baby.form.beforeBirth),
    weightKg: typedWeight.pipe(childWeightKg),
    lengthCm: typedMetric(units.length).pipe(childLengthCm.optional()),
    headCm: typedMetric(units.length).pipe(childHeadCm.optional()),
    vaccines: z.array(z.string()),
  });
}

export function typedMeasurement(units: BodyUnits, today: CalendarDate, entry?: GrowthEntry): TypedMeasurement {
  return {
    date: entry?.date ?? today,
    weightKg: typedWeightFrom(units.weight, entry?.weightKg),
    lengthCm: typedIn(units.length, entry?.lengthCm),
    headCm: typedIn(units.length, entry?.headCm),
    vaccines: entry?.vaccines ?? [],
  };
}
