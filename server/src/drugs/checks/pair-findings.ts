import { worstFirst, type PairFinding } from '@halewise/core/drugs/interaction';
import { onFirstUse } from '../../bundled/on-first-use';
import { actingName } from '../bundle/acting-name';
import { ingredientsIn } from '../bundle/groups';
import { pairId } from '../bundle/rules';
import type { Drug } from '../directory/drug';
import type { KnownPairs } from './pair-table';

const dangerousWhenDoubled = onFirstUse(() => ingredientsIn(['DANGEROUS_WHEN_DOUBLED']));

function sameIngredient(ingredient: string, drugs: Drug[]): PairFinding {
  const finding = { kind: 'same_ingredient' as const, ingredients: [ingredient, ingredient], source: null };
  if (drugs.some(({ route }) => actingName(ingredient, route) !== ingredient)) {
    return {
      ...finding,
      severity: 'minor',
      note: `Same ingredient twice: both contain ${ingredient}, though little of a locally applied form is absorbed.`,
      advice: 'Ask a pharmacist whether you need both.',
    };
  }
  return {
    ...finding,
    severity: dangerousWhenDoubled().has(ingredient) ? 'major' : 'moderate',
    note: `Same ingredient twice: both contain ${ingredient}, so together they can add up to too much.`,
    advice: 'Check with a pharmacist before taking both, unless your prescriber planned the total dose.',
  };
}

/** A label with a rare route, or none, may be for something swallowed. */
const bypassesGut = ({ route }: Drug): boolean => route !== 'oral' && route !== 'other';

/** What is known about each ingredient of one medicine with each of the other's, worst first. */
export function findingsBetween(first: Drug, second: Drug, known: KnownPairs): PairFinding[] {
  const findings = first.ingredients.flatMap((one) =>
    second.ingredients.flatMap((other) => {
      if (one === other) return sameIngredient(one, [first, second]);
      // Two ingredients that one of the medicines already combines are meant to go together.
      if (first.ingredients.includes(other) || second.ingredients.includes(one)) return [];
      const pair = known.get(pairId(actingName(one, first.route), actingName(other, second.route)));
      if (!pair) return [];
      const escapes = (drug: Drug, ingredient: string): boolean =>
        bypassesGut(drug) && pair.swallowed.includes(ingredient);
      return escapes(first, one) || escapes(second, other) ? [] : { ...pair.finding, ingredients: [one, other] };
    }),
  );
  return findings.sort(worstFirst);
}

export function everyPairOf<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, place) => items.slice(place + 1).map((second): [Item, Item] => [first, second]));
}
