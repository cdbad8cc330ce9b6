import { calendarDate } from '@halewise/core/contracts/fields';
import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { z } from 'zod';
import { typedIn, typedMetric, type BodyUnits } from '@/src/baby/units';
import { absentIfNull } from '@/src/ui/form/absent-if-null';

export interface TypedPregnancy {
  lmpDate: CalendarDate;
  scanDueDate: CalendarDate | null;
  expectedBabies: number;
  heightCm: string;
  startWeightKg: string;
  carePhone: string;
}

export type CheckedPregnancy = Pick<Pregnancy, keyof TypedPregnancy>;

/** Reads what was typed. The limits are checked by the log, on saving. */
export function pregnancyForm(units: BodyUnits): z.ZodType<CheckedPregnancy, TypedPregnancy> {
  return z.object({
    lmpDate: calendarDate,
    scanDueDate: absentIfNull(calendarDate),
    expectedBabies: z.number(),
    heightCm: typedMetric(units.length),
    startWeightKg: typedMetric(units.weight),
    carePhone: z.string().transform((typed) => typed.trim() || undefined),
  });
}

export function typedPregnancy(units: BodyUnits, saved?: Pregnancy): TypedPregnancy {
  return {
    lmpDate: saved?.lmpDate ?? '',
    scanDueDate: saved?.scanDueDate ?? null,
    expectedBabies: saved?.expectedBabies ?? 1,
    heightCm: typedIn(units.length, saved?.heightCm),
    startWeightKg: typedIn(units.weight, saved?.startWeightKg),
    carePhone: saved?.carePhone ?? '',
  };
}
