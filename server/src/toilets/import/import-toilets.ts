import { toiletInput } from '@halewise/core/toilets/toilet';
import { isNotNull, sql, type Name, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import type { AdminCommand } from '../../feature';
import { toilets } from '../tables';
import { readFeature, type ImportedToilet, type SkipReason } from './read-feature';
import { readFeatures, unreadable } from './read-features';

const BATCH_SIZE = 5000;

/** All that an import may change in a toilet that it has seen before. Ratings and `hidden` are not among them. */
const FACTS = [...toiletInput.keyof().options, 'closed'] as const;
const excluded = alias(toilets, 'excluded');
const isImported = isNotNull(toilets.importKey);

/** Answers with how many were added or changed. One array a column is far quicker to send than a value a cell. */
async function storeBatch(tx: Database, batch: ImportedToilet[]): Promise<number> {
  const fields = [...FACTS, 'importKey'] as const;
  const nameOf = (field: string): Name => sql.identifier(toSnakeCase(field));
  const valuesOf = (field: keyof ImportedToilet): SQL =>
    sql`${sql.param(batch.map((toilet) => toilet[field]))}::${sql.raw(toilets[field].getSQLType())}[]`;
  const stored = FACTS.map((fact) => toilets[fact]);
  const offered = FACTS.map((fact) => excluded[fact]);

  const { rowCount } = await tx.execute(sql`
    insert into ${toilets} ${fields.map(nameOf)} select * from unnest${fields.map(valuesOf)}
    on conflict (import_key) do update set ${FACTS.map(nameOf)} = ${offered} where ${stored} is distinct from ${offered}`);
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
