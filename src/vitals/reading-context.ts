import type { Reading } from '@halewise/core/vitals/reading';
import { copy } from '@/src/i18n/copy';

/** What was noted of how it was measured, such as "Left arm" and "Seated". */
export function contextOf({ arm, posture, meal }: Reading): string[] {
  const { arms, postures, meals } = copy.vitals;
  return [arm && arms[arm], posture && postures[posture], meal && meals[meal]].filter((noted) => noted !== undefined);
}
