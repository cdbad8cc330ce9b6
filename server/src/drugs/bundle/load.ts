import { medicineEntry } from '@halewise/core/drugs/medicine';
import { sql } from 'drizzle-orm';
import { fingerprintOf, readDataFolder } from '../../bundled/data-files';
import type { Database } from '../../database/connect';
import { bundledDrugs, drugDirectoryState, interactionRules, interactions } from '../tables';
import { bundledRules, expandRules } from './rules';

async function replaceMedicines(tx: Database): Promise<void> {
  const medicines = [...readDataFolder('medicines', medicineEntry)].map(([id, entry]) => ({ id, entry }));
  await tx.delete(bundledDrugs);
  await tx.insert(bundledDrugs).values(medicines);
}

async function replaceInteractions(tx: Database): Promise<void> {
  const rules = bundledRules();
  await tx.delete(interactionRules);
  await tx.insert(interactionRules).values(rules.map((rule, id) => ({ ...rule, id })));

  const pairs = expandRules(rules);
  await tx.delete(interactions);
  // As three arrays, because a statement takes at most 65,535 parameters.
  await tx.insert(interactions).select(sql`select * from unnest(
    ${sql.param(pairs.map(({ drugA }) => drugA))}::text[],
    ${sql.param(pairs.map(({ drugB }) => drugB))}::text[],
    ${sql.param(pairs.map(({ ruleId }) => ruleId))}::integer[])`);
}

/** Replaces the bundled medicines and pairs when their files have changed. */
export async function loadBundledDrugs(db: Database): Promise<void> {
  const bundleFingerprint = fingerprintOf(['medicines', 'interactions']);
  const [loaded] = await db.select().from(drugDirectoryState);
  if (loaded?.bundleFingerprint === bundleFingerprint) return;

  await db.transaction(async (tx) => {
    await replaceMedicines(tx);
    await replaceInteractions(tx);
    await tx.delete(drugDirectoryState);
    await tx.insert(drugDirectoryState).values({ bundleFingerprint });
  });
}
