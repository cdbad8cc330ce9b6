import type { Correction, SectionParams } from '@halewise/core/drugs/editor';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { onlyRow } from '../../database/errors';
import { foundOr404 } from '../../http/refusal';
import { users } from '../../users/tables';
import { idsOf } from '../directory/corrected';
import { currentDrug } from '../directory/current';
import type { Drug } from '../directory/drug';
import { drugCorrections } from '../tables';
import { editorName, recordEdit, type Signature } from './signature';

const { drugId, section, text, editorId, editedAt } = drugCorrections;

const isFor = (drug: Drug): SQL => inArray(drugId, idsOf(drug));

async function readSigned(db: Database, which: SQL | undefined): Promise<Correction[]> {
  const rows = await db
    .select({ section, text, at: editedAt, by: editorName })
    .from(drugCorrections)
    .leftJoin(users, eq(users.id, editorId))
    .where(which)
    .orderBy(editedAt);
  return rows.map(({ at, by, ...row }) => ({ ...row, edit: { by, at } }));
}

export async function listCorrections(db: Database, id: string): Promise<Correction[]> {
  return readSigned(db, isFor(await currentDrug(db, id)));
}

export async function correctSection(
  db: Database,
  correction: SectionParams & { text: string },
  signature: Signature,
): Promise<Correction> {
  const drug = await currentDrug(db, correction.id);
  const row = { drugId: drug.id, section: correction.section, text: correction.text, ...signature };
  return db.transaction(async (tx) => {
    await tx
      .insert(drugCorrections)
      .values(row)
      .onConflictDoUpdate({ target: [drugId, section], set: row });
    await recordEdit(tx, signature, 'corrected_drug', drug.name);
    return onlyRow(await readSigned(tx, and(eq(drugId, drug.id), eq(section, row.section))));
  });
}

/** Brings back the bundled or imported text. */
export async function withdrawCorrection(db: Database, params: SectionParams, signature: Signature): Promise<void> {
  const drug = await currentDrug(db, params.id);
  await db.transaction(async (tx) => {
    const which = and(isFor(drug), eq(section, params.section));
    foundOr404(await tx.delete(drugCorrections).where(which).returning(), 'correction');
    await recordEdit(tx, signature, 'corrected_drug', drug.name);
  });
}
