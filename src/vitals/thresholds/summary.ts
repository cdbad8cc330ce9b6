import { isChild, type Person } from '@halewise/core/vitals/judge';
import { LIMIT_NAMES, type Limits } from '@halewise/core/vitals/limits';
import type { Measure } from '@halewise/core/vitals/measures';
import { copy } from '@/src/i18n/copy';
import { usePersonToday } from '../use-person';

const words = copy.vitals.thresholds;

export function setsAnyLimit(limits: Limits): boolean {
  return LIMIT_NAMES.some((name) => limits[name] !== undefined);
}

export function personalLimits({ thresholds }: Person, measure: Measure): Limits {
  return thresholds.find(({ type }) => type === measure) ?? {};
}

/** Which limits apply, in a few words. */
export function useThresholdsSummary(): string {
  const person = usePersonToday();
  const standard = isChild(person) ? words.forAge : words.standard;
  const summary = person.thresholds.some(setsAnyLimit) ? words.personal : standard;
  return person.isMaternal ? words.withMaternal(summary) : summary;
}
