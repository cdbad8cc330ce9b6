import { z } from 'zod';
import { readDataFile } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import type { Named } from '../names/name-index';
import { FORM_WORDS } from '../names/words';
import type { Drug } from './drug';

const OBSCURITY = { uncommon: 0.8, notOral: 0.2, secondForm: 0.25, combination: 0.2, imported: 0.6 };

const everydayPlaces = onFirstUse(() => {
  const ingredients = readDataFile('everyday-ingredients.yaml', z.array(z.string()));
  return new Map(ingredients.map((name, place) => [name, place / ingredients.length / 2]));
});

/** A medicine's everyday form has the bare ingredient as its id: `tretinoin` is the cream, beside `tretinoin-capsules`. */
function isSecondForm({ id, ingredients, isImported }: Drug): boolean {
  return !isImported && id.startsWith(`${ingredients.join('-')}-`);
}

export function obscurityOf(drug: Drug): number {
  const { ingredients, route, isImported } = drug;
  const rarity = Math.max(...ingredients.map((name) => everydayPlaces().get(name) ?? 1));
  return (
    OBSCURITY.uncommon * rarity +
    (route === 'oral' ? 0 : OBSCURITY.notOral) +
    (isSecondForm(drug) ? OBSCURITY.secondForm : 0) +
    (ingredients.length > 1 ? OBSCURITY.combination : 0) +
    (isImported ? OBSCURITY.imported : 0)
  );
}

/** The plainest bundled medicine that holds just one ingredient, by that ingredient. */
export function plainFormsOf(bundled: Drug[]): Map<string, Drug> {
  const singles = bundled.filter(({ ingredients }) => ingredients.length === 1);
  const plainestLast = singles.sort((a, b) => obscurityOf(b) - obscurityOf(a) || b.name.length - a.name.length);
  return new Map(plainestLast.map((drug) => [drug.ingredients.join(), drug]));
}

/** Every way to list the ingredients by their other names, so that "lisinopril HCTZ" finds its combination. */
function spellingsOf(ingredients: string[], plainForms: Map<string, Drug>): string[] {
  return ingredients
    .map((ingredient) => [ingredient, ...(plainForms.get(ingredient)?.entry?.otherNames ?? [])])
    .reduce((starts, names) => starts.flatMap((start) => names.map((name) => `${start} ${name}`)));
}

export function namedAs(drug: Drug, names: string[]): Named<Drug> {
  return { item: drug, names: [drug.name, ...names], hints: FORM_WORDS[drug.route], obscurity: obscurityOf(drug) };
}

export function namesOfBundled(drug: Drug, plainForms: Map<string, Drug>): Named<Drug> {
  const named = namedAs(drug, [...(drug.entry?.otherNames ?? []), ...drug.brands]);
  return { ...named, spellings: spellingsOf(drug.ingredients, plainForms) };
}
