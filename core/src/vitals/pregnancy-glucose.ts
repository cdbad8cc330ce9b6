import { standardValue } from './measures';
import type { MealTiming, Reading } from './reading';

/** Targets with diabetes in pregnancy, in mg/dL (American Diabetes Association). They are not alarms. */
export const PREGNANCY_GLUCOSE_TARGETS: { meal: MealTiming; below: number }[] = [
  { meal: 'fasting', below: 95 },
  { meal: 'one_hour_after', below: 140 },
  { meal: 'two_hours_after', below: 120 },
];

/** Null when no target applies, because the reading says nothing of a meal. */
export function meetsPregnancyTarget(glucose: Reading): boolean | null {
  const target = PREGNANCY_GLUCOSE_TARGETS.find(({ meal }) => meal === glucose.meal);
  return target ? standardValue(glucose, 'glucose') < target.below : null;
}
