import type { Route } from '@halewise/core/drugs/medicine';
import { foldText } from '@halewise/core/text/fold';
import { labelIdOf, type Drug } from '../directory/drug';
import { plainFormsOf } from '../directory/drug-names';
import { ruleIngredients } from '../directory/ingredients';
import { withFewerSalts } from '../names/salts';

interface Identity extends Pick<Drug, 'labelId' | 'ingredients' | 'route'> {
  /** One of our entries was written from this very label. */
  isCited: boolean;
  /** It names no route, so we cannot tell which form of a bundled medicine it is for. */
  isUnplaceable: boolean;
}

export type Identify = (setId: string, substances: string[], route: Route) => Identity;

/** Our name for an ingredient, by each name that a label may use for it. */
function knownNames(bundled: Drug[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const [ingredient, { name, entry }] of plainFormsOf(bundled)) {
    for (const other of [name, ...(entry?.otherNames ?? [])]) names.set(foldText(other), ingredient);
  }
  for (const ingredient of [...ruleIngredients(), ...bundled.flatMap((drug) => drug.ingredients)]) {
    names.set(ingredient.replace(/,? \(?usp\)?$/, ''), ingredient);
  }
  return names;
}

/** Works out which medicine a label is for. Labels name salts ("WARFARIN SODIUM") where our rules name ingredients. */
export function identifierFor(bundled: Drug[]): Identify {
  const names = knownNames(bundled);
  const bySetId = new Map(bundled.map((drug) => [drug.setId, drug]));
  const inAnyForm = new Set(bundled.map(({ ingredients }) => labelIdOf(ingredients, 'other')));

  function ingredientOf(substance: string): string {
    const forms = withFewerSalts(foldText(substance));
    return forms.map((form) => names.get(form)).find(Boolean) ?? forms.at(-1) ?? substance;
  }

  return (setId, substances, route) => {
    const cited = bySetId.get(setId);
    if (cited) return { ...cited, isCited: true, isUnplaceable: false };
    const ingredients = [...new Set(substances.map(ingredientOf))].sort();
    const labelId = labelIdOf(ingredients, route);
    return { labelId, ingredients, route, isCited: false, isUnplaceable: inAnyForm.has(labelId) };
  };
}
