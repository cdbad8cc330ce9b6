import { drugSection, type DrugSection, type DrugSections } from '@halewise/core/drugs/drug';
import type { MaternalRisk } from '@halewise/core/drugs/medicine';
import { inArray } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { drugCorrections } from '../tables';
import type { Drug } from './drug';

export type StoredCorrection = typeof drugCorrections.$inferSelect;
export type MaternalStage = 'pregnancy' | 'breastfeeding';

/** A correction made while a medicine was only imported stays with it once it is bundled. */
export function idsOf({ id, labelId }: Drug): string[] {
  return [id, labelId];
}

/** Oldest first. */
export function readCorrections(db: Database, drugs: Drug[]): Promise<StoredCorrection[]> {
  const ids = drugs.flatMap(idsOf);
  return db
    .select()
    .from(drugCorrections)
    .where(inArray(drugCorrections.drugId, ids))
    .orderBy(drugCorrections.editedAt);
}

export function correctedText(drug: Drug, section: DrugSection, corrections: StoredCorrection[]): string | undefined {
  return corrections.findLast((one) => one.section === section && idsOf(drug).includes(one.drugId))?.text;
}

/** Our own text for a medicine, with the moderators' corrections laid over it. */
export function correctedSections(drug: Drug, corrections: StoredCorrection[]): DrugSections {
  const sections: DrugSections = {};
  for (const section of drugSection.options) {
    const text = correctedText(drug, section, corrections) ?? drug.entry?.[section];
    if (text) sections[section] = text;
  }
  return sections;
}

/** Null for an imported medicine, and in place of "low" once the text behind it is corrected, which may now warn. */
export function maternalRiskOf(drug: Drug, stage: MaternalStage, corrections: StoredCorrection[]): MaternalRisk | null {
  const risk = drug.entry?.[`${stage}Risk`] ?? null;
  return risk === 'low' && correctedText(drug, stage, corrections) ? null : risk;
}
