import { onFirstUse } from '../../bundled/on-first-use';
import { vocabulary, type Term } from '../vocabulary/vocabulary';
import { conditions, type Condition } from './conditions';

/** How often a symptom is reported although the true condition does not explain it: a floor, plus a part of its rate. */
const STRAY = { floor: 0.002, share: 0.12 };
/** The same for a particular kind of a symptom that the person is known to have. */
const STRAY_KIND = { floor: 0.02, share: 0.45 };

/** A symptom's weight among those who have the more general symptoms that it is a kind of. */
function weightGivenKinds(weights: Map<string, number>, { id, kindOf }: Term): number {
  return (weights.get(id) ?? 0) / Math.min(1, ...kindOf.map((kind) => weights.get(kind) ?? 1));
}

/** Tiredness goes with almost anything, so leaving it unexplained counts against a condition less than jaundice does. */
const strayChances = onFirstUse(() => {
  const totalOdds = conditions().reduce((sum, { odds }) => sum + odds, 0);
  const rates = new Map<string, number>();
  for (const { odds, weights } of conditions()) {
    for (const [id, weight] of weights) rates.set(id, (rates.get(id) ?? 0) + (weight * odds) / totalOdds);
  }
  return new Map(
    [...vocabulary().values()].map((term) => {
      const { floor, share } = term.kindOf.length > 0 ? STRAY_KIND : STRAY;
      return [term.id, floor + share * weightGivenKinds(rates, term)];
    }),
  );
});

export function strayChanceOf({ id }: Term): number {
  return strayChances().get(id) ?? 0;
}

/** The chance that someone with the condition has the symptom, given that they have what it is a kind of. */
export function chanceOf(term: Term, condition: Condition): number {
  const own = condition.weights.has(term.id) ? weightGivenKinds(condition.weights, term) : 0;
  return own + (1 - own) * strayChanceOf(term);
}
