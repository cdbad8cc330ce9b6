import type { Markup } from './markup';
import { reportFacts } from './parts';

/** Labelled facts, leaving out those that have no value. */
export function knownFacts(facts: [label: string, value: string | false | null | undefined][]): Markup {
  return reportFacts(facts.flatMap(([label, value]) => (value ? { label, value } : [])));
}
