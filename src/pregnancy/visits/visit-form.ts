import { calendarDate } from '@halewise/core/contracts/fields';
import type { WeightUnit } from '@halewise/core/numbers/body-units';
import { urineProtein, type AntenatalVisit, type UrineProtein } from '@halewise/core/pregnancy/visit';
import type { CalendarDate } from '@halewise/core/time/calendar';
import type { z } from 'zod';
import { typedIn, typedMetric } from '@/src/baby/units';
import { absentIfNull } from '@/src/ui/form/absent-if-null';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';
import { checkUpForm, typedCheckUp, typedOrBlank, type TypedCheckUp } from '../check-ups/check-up-form';

export interface TypedVisit extends TypedCheckUp {
  weightKg: string;
  haemoglobin: string;
  urineProtein: UrineProtein | null;
  nextVisit: CalendarDate | null;
}

export type CheckedVisit = Pick<AntenatalVisit, keyof TypedVisit>;

export function visitForm(unit: WeightUnit): z.ZodType<CheckedVisit, TypedVisit> {
  return checkUpForm.extend({
    weightKg: typedMetric(unit),
    haemoglobin: optionalTypedNumber,
    urineProtein: absentIfNull(urineProtein),
    nextVisit: absentIfNull(calendarDate),
  });
}

export function typedVisit(unit: WeightUnit, date: CalendarDate, saved?: AntenatalVisit): TypedVisit {
  return {
    ...typedCheckUp(date, saved),
    weightKg: typedIn(unit, saved?.weightKg),
    haemoglobin: typedOrBlank(saved?.haemoglobin),
    urineProtein: saved?.urineProtein ?? null,
    nextVisit: saved?.nextVisit ?? null,
  };
}
