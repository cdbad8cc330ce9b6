import type { DrugPage, FullLabel } from '@halewise/core/drugs/drug';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { foundOr404 } from '../../http/refusal';
import { asPageSections, withTitles } from '../labels/sections';
import { drugLabels } from '../tables';
import { correctedSections, correctedText, maternalRiskOf, readCorrections } from './corrected';
import { currentDirectory, currentDrug } from './current';
import { drugOr404 } from './directory';
import type { Drug } from './drug';

async function readLabel(db: Database, { labelId }: Drug): Promise<typeof drugLabels.$inferSelect> {
  return foundOr404(await db.select().from(drugLabels).where(eq(drugLabels.id, labelId)), 'label');
}

export async function readDrugPage(db: Database, id: string): Promise<DrugPage> {
  const directory = await currentDirectory(db, [id]);
  const drug = drugOr404(directory, id);
  const { entry } = drug;
  const corrections = await readCorrections(db, [drug]);
  const labelText = entry ? {} : asPageSections((await readLabel(db, drug)).sections);
  return {
    ...drug,
    category: entry?.category ?? null,
    otherNames: entry?.otherNames ?? [],
    sections: { ...labelText, ...correctedSections(drug, corrections) },
    // The large figures come from our dosage text, and must not contradict a correction of it.
    doseFacts: entry && !correctedText(drug, 'dosage', corrections) ? entry.doseFacts : [],
    pregnancyRisk: maternalRiskOf(drug, 'pregnancy', corrections),
    breastfeedingRisk: maternalRiskOf(drug, 'breastfeeding', corrections),
    cautionWith: entry?.cautionWith ?? [],
    correctedAt: corrections.at(-1)?.editedAt ?? null,
    hasFullLabel: directory.importedLabelIds.has(drug.labelId),
  };
}

export async function readFullLabel(db: Database, id: string): Promise<FullLabel> {
  const label = await readLabel(db, await currentDrug(db, id));
  return { ...label, sections: withTitles(label.sections) };
}
