import { drugSection, type DrugPage, type DrugSections, type FullLabel } from '@halewise/core/drugs/drug';
import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { foundOr404 } from '../../http/refusal';
import { asPageSections, withTitles } from '../labels/sections';
import { drugCorrections, drugLabels } from '../tables';
import { currentDirectory } from './current';
import type { Drug } from './drug';
import { drugOr404 } from './search';

export type StoredCorrection = typeof drugCorrections.$inferSelect;

/** Oldest first. */
export function readCorrections(db: Database, drugs: Drug[]): Promise<StoredCorrection[]> {
  const ids = drugs.flatMap(idsOf);
  return db
    .select()
    .from(drugCorrections)
    .where(inArray(drugCorrections.drugId, ids))
    .orderBy(drugCorrections.editedAt);
}

/** A correction made while a medicine was only imported stays with it once it is bundled. */
export function idsOf({ id, labelId }: Drug): string[] {
  return [id, labelId];
}

/** Our own text for a medicine, with the moderators' corrections laid over it. */
export function correctedSections(drug: Drug, corrections: StoredCorrection[]): DrugSections {
  const sections: DrugSections = {};
  for (const section of drugSection.options) {
    const correction = corrections.findLast((one) => one.section === section && idsOf(drug).includes(one.drugId));
    const text = correction?.text ?? drug.entry?.[section];
    if (text) sections[section] = text;
  }
  return sections;
}

async function readLabel(db: Database, { labelId }: Drug): Promise<typeof drugLabels.$inferSelect> {
  return foundOr404(await db.select().from(drugLabels).where(eq(drugLabels.id, labelId)), 'label');
}

export async function readDrugPage(db: Database, id: string): Promise<DrugPage> {
  const directory = await currentDirectory(db);
  const drug = drugOr404(directory, id);
  const { entry } = drug;
  const corrections = await readCorrections(db, [drug]);
  const isDosageCorrected = corrections.some(({ section }) => section === 'dosage');
  const labelText = entry ? {} : asPageSections((await readLabel(db, drug)).sections);
  return {
    ...drug,
    category: entry?.category ?? null,
    otherNames: entry?.otherNames ?? [],
    sections: { ...labelText, ...correctedSections(drug, corrections) },
    // The large figures come from our dosage text, and must not contradict a correction of it.
    doseFacts: entry && !isDosageCorrected ? entry.doseFacts : [],
    pregnancyRisk: entry?.pregnancyRisk ?? 'unknown',
    breastfeedingRisk: entry?.breastfeedingRisk ?? 'unknown',
    cautionWith: entry?.cautionWith ?? [],
    correctedAt: corrections.at(-1)?.editedAt ?? null,
    hasFullLabel: directory.importedLabelIds.has(drug.labelId),
  };
}

export async function readFullLabel(db: Database, id: string): Promise<FullLabel> {
  const label = await readLabel(db, drugOr404(await currentDirectory(db), id));
  return { ...label, sections: withTitles(label.sections) };
}
