import type { Allergen } from '@halewise/core/drugs/allergen';
import { severity } from '@halewise/core/drugs/interaction';
import { capitalised } from '@halewise/core/text/capitalised';
import { z } from 'zod';
import { readDataFile } from '../../bundled/data-files';
import { onFirstUse } from '../../bundled/on-first-use';
import { classifiedIngredients, ingredientsIn, memberList } from '../bundle/groups';
import type { Directory } from '../directory/directory';
import { obscurityOf } from '../directory/drug-names';
import { resolveName } from '../directory/resolve-name';
import { findAsSpelt, findByName, ONE_SLIP, type NameMatch } from '../names/find-by-name';
import { indexNames, SMALL_INDEX, type Named, type NameIndex } from '../names/name-index';
import { wordsOf } from '../names/words';

const MAX_EXAMPLES = 3;
const MAX_SUGGESTIONS = 12;
const COMMON_CLASSES = 6;
const MIN_LETTERS_FOR_SLIP = 6;

const members = memberList.transform(ingredientsIn);

const allergyClass = z.strictObject({
  key: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()).default([]),
  members,
  /** How much an allergy to one member matters for the others. */
  betweenMembers: severity.default('major'),
  related: z.array(z.strictObject({ members, severity, note: z.string() })).default([]),
});
export type AllergyClass = z.infer<typeof allergyClass>;

export const allergyClasses = onFirstUse(() => readDataFile('interactions/allergies.yaml', z.array(allergyClass)));

function namedClass({ key, name, otherNames, members: ingredients }: AllergyClass): Named<Allergen> {
  const examples = [...ingredients].slice(0, MAX_EXAMPLES);
  return { item: { kind: 'class', key, name, examples }, names: [name], spellings: otherNames, obscurity: 0 };
}

function namedIngredient(key: string, { plainForms }: Directory): Named<Allergen> {
  const drug = plainForms.get(key);
  const brands = drug?.brands ?? [];
  return {
    item: { kind: 'ingredient', key, name: capitalised(key), examples: brands.slice(0, MAX_EXAMPLES) },
    names: [capitalised(key), ...(drug?.entry?.otherNames ?? [])],
    spellings: brands,
    obscurity: 0.5 + (drug ? obscurityOf(drug) : 1),
  };
}

const indexes = new WeakMap<Directory, NameIndex<Allergen>>();

function allergenIndex(directory: Directory): NameIndex<Allergen> {
  const known = indexes.get(directory);
  if (known) return known;
  const classified = [...classifiedIngredients()].filter((name) => !name.endsWith(')'));
  const ingredients = new Set([...directory.bundled.flatMap((drug) => drug.ingredients), ...classified]);
  const named = [
    ...allergyClasses().map(namedClass),
    ...[...ingredients].map((key) => namedIngredient(key, directory)),
  ];
  const index = indexNames(named, SMALL_INDEX);
  indexes.set(directory, index);
  return index;
}

/** The classes and ingredients in a freely typed allergy. A slip is forgiven, as a missed allergy is the worse error. */
export function allergensNamedIn(directory: Directory, text: string): Allergen[] {
  const index = [allergenIndex(directory)];
  return [text, ...wordsOf(text)].flatMap((part) => {
    const [best] = findByName(part, index);
    const isSlip = part.length >= MIN_LETTERS_FOR_SLIP && best?.fit === 'guess' && best.cost <= ONE_SLIP;
    if (best && (best.fit === 'whole' || isSlip)) return best.item;
    return resolveName(directory, part)?.ingredients.map((key) => namedIngredient(key, directory).item) ?? [];
  });
}

const asChosen = ({ item, matchedName }: NameMatch<Allergen>): Allergen => ({
  ...item,
  name: capitalised(matchedName),
});

export function searchAllergens(directory: Directory, text: string): Allergen[] {
  if (!text)
    return allergyClasses()
      .slice(0, COMMON_CLASSES)
      .map((one) => namedClass(one).item);

  const index = [allergenIndex(directory)];
  // Reaches the ingredients of combinations, such as Augmentin's, and of imported medicines.
  const inMedicines = findAsSpelt(text, directory.nameIndexes)
    .slice(0, 1)
    .flatMap(({ item }) => item.ingredients.map((key) => namedIngredient(key, directory).item));
  const [best] = findAsSpelt(text, index);
  const found = best || inMedicines.length === 0 ? findByName(text, index).map(asChosen) : inMedicines;
  return found.slice(0, MAX_SUGGESTIONS);
}
