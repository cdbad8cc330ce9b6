import { isMaternal } from '@halewise/core/symptoms/personal-findings';
import type { Finding } from '@halewise/core/symptoms/symptom';
import { copy } from '@/src/i18n/copy';
import type { Choice } from './draft';

const BABY_UNDER_YEARS = 1;

/** The signs behind the red flags that apply to this person. They need no connection. */
export function emergencySignsFor(age: number, known: Finding[]): Choice[] {
  const { signs, maternalSigns, babySigns } = copy.symptoms;
  const names = { ...(age < BABY_UNDER_YEARS && babySigns), ...signs, ...(isMaternal(known) && maternalSigns) };
  return Object.entries(names).map(([id, name]) => ({ id, name, implies: [] }));
}
