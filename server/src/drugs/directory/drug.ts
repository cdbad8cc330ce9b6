import { hash } from 'node:crypto';
import type { DrugSummary } from '@halewise/core/drugs/drug';
import type { MedicineEntry, Route } from '@halewise/core/drugs/medicine';
import { capitalised } from '@halewise/core/text/capitalised';
import { wordsOf } from '../names/words';

export interface Drug extends DrugSummary {
  /** Our own entry. An imported medicine has none. */
  entry: MedicineEntry | null;
  /** Where its imported label is, or would be. */
  labelId: string;
}

export type LabelHeading = Omit<DrugSummary, 'name' | 'isWeekly' | 'isImported'>;

const READABLE_ID_LENGTH = 60;

/** Labels with the same ingredients and route are for one medicine, whoever packs it. */
export function labelIdOf(ingredients: string[], route: Route): string {
  const identity = [...[...ingredients].sort(), route].join('|');
  return `${wordsOf(identity).join('-').slice(0, READABLE_ID_LENGTH)}-${hash('sha256', identity).slice(0, 8)}`;
}

function bundledDrug(id: string, entry: MedicineEntry): Drug {
  const { name, ingredients, route, brands, setId, isOverTheCounter, isWeekly } = entry;
  const summary = { id, name, ingredients, route, class: entry.class, brands, setId, isOverTheCounter, isWeekly };
  return { ...summary, isImported: false, entry, labelId: labelIdOf(ingredients, route) };
}

/** Entries that share ingredients and route, such as a patch and an ointment, each take only the label they cite. */
export function asBundledDrugs(rows: { id: string; entry: MedicineEntry }[]): Drug[] {
  const drugs = rows.map(({ id, entry }) => bundledDrug(id, entry));
  const hasTwin = (drug: Drug): boolean => drugs.some((other) => other !== drug && other.labelId === drug.labelId);
  return drugs.map((drug) => (hasTwin(drug) ? { ...drug, labelId: drug.id } : drug));
}

export function importedDrug(label: LabelHeading, plainForms: Map<string, Drug>): Drug {
  const form = label.route === 'oral' || label.route === 'other' ? '' : ` (${label.route})`;
  const name = capitalised(label.ingredients.join(label.ingredients.length === 2 ? ' with ' : ', ')) + form;
  // A label does not say so in a field, and a methotrexate injection is as weekly as the tablet that we bundle.
  const isWeekly = plainForms.get(label.ingredients.join())?.isWeekly ?? false;
  return { ...label, name, isWeekly, isImported: true, entry: null, labelId: label.id };
}
