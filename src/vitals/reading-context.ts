import type { Reading } from '@halewise/core/vitals/reading';
import { copy } from '@/src/i18n/copy';

/** "left arm, seated" or "fasting". Empty when nothing was noted. */
export function describeContext({ arm, posture, meal }: Reading): string {
  const { arms, postures, meals } = copy.vitals;
  return [arm && arms[arm], posture && postures[posture], meal && meals[meal]].filter(Boolean).join(', ').toLowerCase();
}
