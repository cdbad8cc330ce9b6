import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../database/connect';
import { drugLabelBrands, drugLabels } from '../tables';
import type { Label } from './read-label';

const incoming = (column: string): SQL => sql`excluded.${sql.identifier(toSnakeCase(column))}`;
const everyColumn = Object.fromEntries(Object.keys(getTableColumns(drugLabels)).map((key) => [key, incoming(key)]));

/** One statement may not touch a row twice. */
function bestOfEach(labels: Label[]): Label[] {
  const best = new Map<string, Label>();
  for (const label of labels) {
    if (label.precedence > (best.get(label.id)?.precedence ?? '')) best.set(label.id, label);
  }
  return [...best.values()];
}

/** Keeps each label that outranks the one stored, and every brand. Answers whether anything changed. */
export async function storeLabels(tx: Database, labels: Label[]): Promise<boolean> {
  const stored = await tx
    .insert(drugLabels)
    .values(bestOfEach(labels))
    .onConflictDoUpdate({
      target: drugLabels.id,
      set: everyColumn,
      setWhere: sql`${incoming('precedence')} > ${drugLabels.precedence} collate "C"`,
    })
    .returning({ id: drugLabels.id });

  const brands = labels.flatMap(({ id, brands: names }) => names.map((brand) => ({ labelId: id, brand })));
  if (brands.length === 0) return stored.length > 0;
  const newBrands = await tx.insert(drugLabelBrands).values(brands).onConflictDoNothing().returning();
  return stored.length + newBrands.length > 0;
}
