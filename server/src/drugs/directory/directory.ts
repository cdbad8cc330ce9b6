import { setImmediate as letOthersRun } from 'node:timers/promises';
import { notFound } from '../../http/refusal';
import { actingName } from '../bundle/acting-name';
import { classifiedIngredients } from '../bundle/groups';
import {
  addToIndex,
  indexNames,
  LARGE_INDEX,
  SMALL_INDEX,
  type Effort,
  type Named,
  type NameIndex,
} from '../names/name-index';
import { importedDrug, type Drug, type LabelHeading } from './drug';
import { namedAs, namesOfBundled, plainFormsOf } from './drug-names';

const INDEXED_PER_TURN = 50;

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

export function drugOr404({ byId }: Directory, id: string): Drug {
  const drug = byId.get(id);
  if (!drug) throw notFound('medicine');
  return drug;
}

export function actingNamesOf({ ingredients, route }: Drug): string[] {
  return ingredients.map((ingredient) => actingName(ingredient, route));
}

export function isCovered(directory: Directory, drug: Drug): boolean {
  return actingNamesOf(drug).every((name) => directory.coveredIngredients.has(name));
}

/** Our entries for a medicine's single ingredients, where they act as they do in it. */
export function plainFormsIn({ plainForms }: Directory, drug: Drug): Drug[] {
  const actsAlike = (plain: Drug): boolean => actingNamesOf(plain).every((name) => actingNamesOf(drug).includes(name));
  return drug.ingredients.flatMap((ingredient) => plainForms.get(ingredient) ?? []).filter(actsAlike);
}

/** Indexing a large import takes seconds, which other requests must not wait for. */
async function indexInTurns<Source>(
  sources: Source[],
  effort: Effort,
  namesOf: (source: Source) => Named<Drug>,
): Promise<NameIndex<Drug>> {
  const index = indexNames<Drug>([], effort);
  for (const [count, source] of sources.entries()) {
    addToIndex(index, namesOf(source));
    if (count % INDEXED_PER_TURN === 0) await letOthersRun();
  }
  return index;
}

export async function buildDirectory(bundled: Drug[], labels: LabelHeading[]): Promise<Directory> {
  const plainForms = plainFormsOf(bundled);
  // A label's id leads to our entry, so a medicine chosen while it was only imported is still found once we bundle it.
  const byId = new Map(bundled.flatMap((drug) => [drug.labelId, drug.id].map((id) => [id, drug])));
  const ownIndex = await indexInTurns(bundled, SMALL_INDEX, (drug) => namesOfBundled(drug, plainForms));
  const labelIndex = await indexInTurns(labels, LARGE_INDEX, (label) => {
    const drug = byId.get(label.id) ?? importedDrug(label, plainForms);
    byId.set(label.id, drug);
    return namedAs(drug, label.brands);
  });

  return {
    bundled: [...bundled].sort((a, b) => a.name.localeCompare(b.name, 'en')),
    byId,
    plainForms,
    importedLabelIds: new Set(labels.map(({ id }) => id)),
    nameIndexes: [ownIndex, labelIndex],
    coveredIngredients: new Set([...bundled.flatMap(actingNamesOf), ...classifiedIngredients()]),
  };
}
