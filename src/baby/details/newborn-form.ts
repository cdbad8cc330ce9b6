import { baby, birthWeightKg, type Baby } from '@halewise/core/baby/baby';
import { calendarDate, clockTime } from '@halewise/core/contracts/fields';
import type { WeightUnit } from '@halewise/core/numbers/body-units';
import { sex } from '@halewise/core/users/user';
import { z } from 'zod';
import { absentIfNull } from '@/src/ui/form/absent-if-null';
import { typedWeight, typedWeightFrom } from './typed-weight';

/** What is asked about each baby, at a birth or when one is added later. */
export const newbornForm = z.object({
  name: baby.shape.name.unwrap().transform((name) => name || undefined),
  sex: z.string().pipe(sex),
  birthDate: calendarDate,
  birthTime: absentIfNull(clockTime),
  birthWeightKg: typedWeight.pipe(birthWeightKg.optional()),
});
export type TypedNewborn = z.input<typeof newbornForm>;

export function typedNewborn(unit: WeightUnit, known: Partial<Baby> = {}): TypedNewborn {
  return {
    name: known.name ?? '',
    sex: known.sex ?? '',
    birthDate: known.birthDate ?? '',
    birthTime: known.birthTime ?? null,
    birthWeightKg: typedWeightFrom(unit, known.birthWeightKg),
  };
}
