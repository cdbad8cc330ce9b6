import type { Toilet } from '@halewise/core/toilets/toilet';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';

const words = copy.toilets;

export type YesOrNoFact = 'paid' | 'accessible' | 'babyChanging';

/** Null when nobody has said. */
export function answerTo(fact: YesOrNoFact, toilet: Toilet): string | null {
  if (toilet[fact] === null) return null;
  return toilet[fact] ? words[fact].yes : words[fact].no;
}

/** What is known to be on offer, such as "Free · Accessible". */
export function offersOf(toilet: Toilet): string {
  return joinDetails(
    answerTo('paid', toilet),
    toilet.accessible && words.accessible.yes,
    toilet.babyChanging && words.babyChanging.label,
  );
}

export function accessOf({ access }: Toilet): string {
  return access ? words.access[access] : words.accessUnknown;
}
