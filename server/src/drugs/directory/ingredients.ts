import { foldText } from '@halewise/core/text/fold';
import { onFirstUse } from '../../bundled/on-first-use';
import { bundledRules } from '../bundle/rules';
import { findAsSpelt, findByName } from '../names/find-by-name';
import { indexNames, SMALL_INDEX } from '../names/name-index';
import { actingNamesOf, type Directory } from './directory';
import { resolveName } from './resolve-name';

const MAX_SUGGESTIONS = 20;

/** Includes ingredients that no medicine in the directory holds yet. */
export const ruleIngredients = onFirstUse(
  () => new Set(bundledRules().flatMap(({ first, second }) => [...first, ...second])),
);

const ruleIngredientIndex = onFirstUse(() => {
  const named = [...ruleIngredients()].map((name) => ({ item: name, names: [name], obscurity: 0 }));
  return indexNames(named, SMALL_INDEX);
});

/** Ingredients, as the table of pairs names them, that fit the start of any name. */
export function suggestIngredients(directory: Directory, text: string): string[] {
  const ofMedicines = findByName(text, directory.nameIndexes).map((match) => ({
    ...match,
    item: actingNamesOf(match.item),
  }));
  const matches = [...findAsSpelt(text, [ruleIngredientIndex()]), ...ofMedicines].sort((a, b) => a.cost - b.cost);
  return [...new Set(matches.flatMap(({ item }) => item))].slice(0, MAX_SUGGESTIONS);
}

/** The table's name for a typed ingredient, brand or international name. */
export function resolveIngredient(directory: Directory, text: string): string | undefined {
  const name = foldText(text);
  if (ruleIngredients().has(name) || suggestIngredients(directory, name).includes(name)) return name;
  const drug = resolveName(directory, name);
  return drug?.ingredients.length === 1 ? actingNamesOf(drug)[0] : undefined;
}
