import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { onlyRow } from '../../database/errors';
import { prepared } from '../../database/prepared';
import { bundledDrugs, drugDirectoryState, drugLabelBrands, drugLabels } from '../tables';
import { buildDirectory, type Directory } from './directory';
import { asBundledDrugs, type Drug, type LabelHeading } from './drug';

/** Shops sell a common medicine under hundreds of long names. The real brands are among the shortest. */
const MAX_BRANDS = 20;

const currentRevision = prepared((db) =>
  db.select({ revision: drugDirectoryState.revision }).from(drugDirectoryState).prepare('drug_directory_revision'),
);

function readLabelHeadings(db: Database): Promise<LabelHeading[]> {
  const { id, setId, ingredients, route, isOverTheCounter } = drugLabels;
  const { brand, labelId } = drugLabelBrands;
  const shortestFirst = sql`array_remove(array_agg(${brand} order by length(${brand}), ${brand}), null)`;
  const brands = sql<string[]>`(${shortestFirst})[:${MAX_BRANDS}]`;
  return db
    .select({ id, setId, ingredients, route, isOverTheCounter, class: drugLabels.class, brands })
    .from(drugLabels)
    .leftJoin(drugLabelBrands, eq(labelId, id))
    .groupBy(id)
    .orderBy(sql`cardinality(${ingredients})`, id);
}

export async function readBundledDrugs(db: Database): Promise<Drug[]> {
  return asBundledDrugs(await db.select().from(bundledDrugs).orderBy(bundledDrugs.id));
}

async function readDirectory(db: Database): Promise<Directory> {
  return buildDirectory(await readBundledDrugs(db), await readLabelHeadings(db));
}

const held = new WeakMap<Database, { revision: string; directory: Promise<Directory> }>();

/** Asks the database for its revision every time, so that all server processes see an import at the same moment. */
export async function currentDirectory(db: Database): Promise<Directory> {
  const { revision } = onlyRow(await currentRevision(db).execute());
  const known = held.get(db);
  if (known?.revision === revision) return known.directory;

  const directory = readDirectory(db).catch((error: unknown) => {
    held.delete(db);
    throw error;
  });
  held.set(db, { revision, directory });
  return directory;
}

export async function markDirectoryChanged(tx: Database): Promise<void> {
  await tx.update(drugDirectoryState).set({ revision: sql`default` });
}
