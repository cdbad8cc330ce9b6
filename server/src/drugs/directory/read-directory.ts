import { gt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { bundledDrugs, drugLabelBrands, drugLabels } from '../tables';
import { buildDirectory, type Directory } from './directory';
import { asBundledDrugs, type Drug, type LabelHeading } from './drug';

/** Shops sell a common medicine under hundreds of long names. The real brands are among the shortest. */
const MAX_BRANDS = 20;
/** Taking in all of a large import at once would hold up other requests. */
const LABELS_PER_QUERY = 2000;

function readHeadingsAfter(db: Database, lastId: string): Promise<LabelHeading[]> {
  const { id, setId, ingredients, route, isOverTheCounter } = drugLabels;
  const { brand, labelId } = drugLabelBrands;
  const brands = sql<string[]>`array(
    select ${brand} from ${drugLabelBrands} where ${labelId} = ${id}
    order by length(${brand}), ${brand} limit ${MAX_BRANDS})`;
  return db
    .select({ id, setId, ingredients, route, isOverTheCounter, class: drugLabels.class, brands })
    .from(drugLabels)
    .where(gt(id, lastId))
    .orderBy(id)
    .limit(LABELS_PER_QUERY);
}

/** Fewest ingredients first, because a search considers only the first of the medicines that share a word. */
async function readLabelHeadings(db: Database): Promise<LabelHeading[]> {
  const headings: LabelHeading[] = [];
  let page: LabelHeading[];
  do {
    page = await readHeadingsAfter(db, headings.at(-1)?.id ?? '');
    headings.push(...page);
  } while (page.length === LABELS_PER_QUERY);
  return headings.sort((a, b) => a.ingredients.length - b.ingredients.length);
}

export async function readBundledDrugs(db: Database): Promise<Drug[]> {
  return asBundledDrugs(await db.select().from(bundledDrugs).orderBy(bundledDrugs.id));
}

export async function readDirectory(db: Database): Promise<Directory> {
  return buildDirectory(await readBundledDrugs(db), await readLabelHeadings(db));
}
