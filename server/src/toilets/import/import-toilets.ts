import { toiletInput } from '@halewise/core/toilets/toilet';
import { isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import type { AdminCommand } from '../../feature';
import { toilets } from '../tables';
import { readFeature, type ImportedToilet, type SkipReason } from './read-feature';
import { readFeatures, unreadable } from './read-features';

const BATCH_SIZE = 2000;

/** All that an import may change in a toilet that it has seen before. Ratings and `hidden` are not among them. */
const FACTS = toiletInput.keyof().options;
const offered = alias(toilets, 'excluded');
const isImported = isNotNull(toilets.importKey);

/** Answers with how many were added or changed. */
async function storeBatch(tx: Database, batch: ImportedToilet[]): Promise<number> {
  const { rowCount } = await tx
    .insert(toilets)
    .values(batch)
    .onConflictDoUpdate({
      target: toilets.importKey,
      set: Object.fromEntries(FACTS.map((fact) => [fact, sql`${offered[fact]}`])),
      setWhere: sql`${FACTS.map((fact) => toilets[fact])} is distinct from ${FACTS.map((fact) => offered[fact])}`,
    });
  return rowCount ?? 0;
}

async function readToilets(file: string): Promise<{ found: ImportedToilet[]; skipped: string }> {
  const byKey = new Map<string, ImportedToilet>();
  const skips = new Map<SkipReason, number>();
  for (const feature of await readFeatures(file)) {
    const read = readFeature(feature);
    if (typeof read === 'string') skips.set(read, (skips.get(read) ?? 0) + 1);
    else byKey.set(read.importKey, read);
  }

  const skipped = [...skips].map(([reason, count]) => `${count} ${reason}`).join(', ');
  if (byKey.size === 0) throw unreadable(file, skipped ? `features: ${skipped}` : 'it holds no features');
  return { found: [...byKey.values()], skipped: skipped || '0' };
}

/** In one transaction, so that a failure halfway changes nothing. Answers with a line for the operator. */
export async function importToilets(db: Database, file: string, showProgress: (line: string) => void): Promise<string> {
  const { found, skipped } = await readToilets(file);
  return db.transaction(async (tx) => {
    const before = await tx.$count(toilets, isImported);
    let written = 0;
    for (let start = 0; start < found.length; start += BATCH_SIZE) {
      if (start > 0) showProgress(`Stored ${start} of ${found.length}…`);
      written += await storeBatch(tx, found.slice(start, start + BATCH_SIZE));
    }
    const added = (await tx.$count(toilets, isImported)) - before;
    return `Toilets in the file: ${found.length}. New: ${added}. Changed: ${written - added}. Skipped: ${skipped}.`;
  });
}

export const importToiletsCommand: AdminCommand = {
  usage: 'import-toilets <file>',
  description: 'Add the toilets of an OpenStreetMap GeoJSON export',
  run: (db, [file = ''], showProgress) => importToilets(db, file, showProgress),
};
