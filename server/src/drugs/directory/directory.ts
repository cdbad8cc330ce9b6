import { actingName } from '../bundle/acting-name';
import { classifiedIngredients } from '../bundle/groups';
import { indexNames, LARGE_INDEX, SMALL_INDEX, type NameIndex } from '../names/name-index';
import { importedDrug, type Drug, type LabelHeading } from './drug';
import { namedAs, namesOfBundled, plainFormsOf } from './drug-names';

/** Every medicine's names and ingredients, held in memory. The imported labels' text stays in the database. */
export interface Directory {
  /** From A to Z. */
  bundled: Drug[];
  byId: Map<string, Drug>;
  plainForms: Map<string, Drug>;
  importedLabelIds: Set<string>;
  nameIndexes: NameIndex<Drug>[];
  coveredIngredients: Set<string>;
}

export function actingNamesOf({ ingredients, route }: Drug): string[] {
  return ingredients.map((ingredient) => actingName(ingredient, route));
}

export function isCovered(directory: Directory, drug: Drug): boolean {
  return actingNamesOf(drug).every((name) => directory.coveredIngredients.has(name));
}

export function buildDirectory(bundled: Drug[], labels: LabelHeading[]): Directory {
  const plainForms = plainFormsOf(bundled);
  // A label's id leads to our entry, so a medicine chosen while it was only imported is still found once we bundle it.
  const byId = new Map(bundled.flatMap((drug) => [drug.labelId, drug.id].map((id) => [id, drug])));
  const labelNames = labels.map((label) => {
    const drug = byId.get(label.id) ?? importedDrug(label);
    byId.set(label.id, drug);
    return namedAs(drug, label.brands);
  });
  const ownNames = bundled.map((drug) => namesOfBundled(drug, plainForms));

  return {
    bundled: [...bundled].sort((a, b) => a.name.localeCompare(b.name, 'en')),
    byId,
    plainForms,
    importedLabelIds: new Set(labels.map(({ id }) => id)),
    nameIndexes: [indexNames(ownNames, SMALL_INDEX), indexNames(labelNames, LARGE_INDEX)],
    coveredIngredients: new Set([...bundled.flatMap(actingNamesOf), ...classifiedIngredients()]),
  };
}
