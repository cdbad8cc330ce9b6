import type { Page } from '@halewise/core/contracts/page';
import type { IngredientPair, InteractionInput, InteractionQuery, InteractionRow } from '@halewise/core/drugs/editor';
import { foldText } from '@halewise/core/text/fold';
import { and, eq, isNotNull, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/connect';
import { onlyRow } from '../../database/errors';
import { readCursor, toPage } from '../../http/paging';
import { foundOr404, invalid } from '../../http/refusal';
import { users } from '../../users/tables';
import { orderedPair, pairId } from '../bundle/rules';
import { currentDirectory } from '../directory/current';
import type { Directory } from '../directory/directory';
import { resolveIngredient } from '../directory/ingredients';
import { currentInteractions, interactionEdits } from '../tables';
import { editorName, recordEdit, type Signature } from './signature';

const { drugA, drugB, severity, note, advice, source, isRemoved, editorId, editedAt } = currentInteractions;

async function readRows(db: Database, which: SQL | undefined, limit: number): Promise<InteractionRow[]> {
  const rows = await db
    .select({ drugA, drugB, severity, note, advice, source, isRemoved, at: editedAt, by: editorName })
    .from(currentInteractions)
    .leftJoin(users, eq(users.id, editorId))
    .where(which)
    .orderBy(drugA, drugB)
    .limit(limit);
  return rows.map(({ at, by, ...row }) => ({ ...row, id: pairId(row.drugA, row.drugB), edit: at ? { by, at } : null }));
}

function nameTest(directory: Directory, text: string): (column: Column) => SQL {
  const start = resolveIngredient(directory, text) ?? foldText(text);
  return (column) => sql`starts_with(${column}, ${start})`;
}

export async function findPairs(db: Database, query: InteractionQuery): Promise<Page<InteractionRow>> {
  const directory = await currentDirectory(db);
  const isOne = nameTest(directory, query.q);
  const isOther = nameTest(directory, query.other);
  const isNamed = or(and(isOne(drugA), isOther(drugB)), and(isOne(drugB), isOther(drugA)));
  const isWanted = query.q || query.other ? isNamed : isNotNull(editedAt);
  const after = readCursor(query.cursor, z.tuple([z.string(), z.string()]));
  const isLater = after && sql`(${drugA}, ${drugB}) > (${after[0]}, ${after[1]})`;
  const rows = await readRows(db, and(isWanted, isLater), query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.drugA, last.drugB]);
}

async function resolvePair(db: Database, typed: IngredientPair): Promise<IngredientPair> {
  const directory = await currentDirectory(db);
  const resolve = (field: keyof IngredientPair): string => {
    const ingredient = resolveIngredient(directory, typed[field]);
    if (!ingredient)
      throw invalid({ [field]: 'That is not a single ingredient that we know. Choose one from the list.' });
    return ingredient;
  };
  const pair = orderedPair(resolve('drugA'), resolve('drugB'));
  if (pair.drugA === pair.drugB) throw invalid({ drugB: 'Choose two different ingredients.' });
  return pair;
}

const isPair = (pair: IngredientPair): SQL | undefined => and(eq(drugA, pair.drugA), eq(drugB, pair.drugB));

function storeEdit(db: Database, edit: InteractionInput & { isRemoved: boolean }, signature: Signature): Promise<void> {
  const row = { ...edit, ...signature };
  const action = edit.isRemoved ? 'removed_interaction' : 'saved_interaction';
  return db.transaction(async (tx) => {
    const target = [interactionEdits.drugA, interactionEdits.drugB];
    await tx.insert(interactionEdits).values(row).onConflictDoUpdate({ target, set: row });
    await recordEdit(tx, signature, action, `${edit.drugA} with ${edit.drugB}`);
  });
}

export async function savePair(db: Database, input: InteractionInput, signature: Signature): Promise<InteractionRow> {
  const pair = await resolvePair(db, input);
  await storeEdit(db, { ...input, ...pair, isRemoved: false }, signature);
  return onlyRow(await readRows(db, isPair(pair), 1));
}

export async function removePair(db: Database, typed: IngredientPair, signature: Signature): Promise<void> {
  const live = await db
    .select({ drugA, drugB, severity, note, advice, source })
    .from(currentInteractions)
    .where(and(isPair(orderedPair(typed.drugA, typed.drugB)), not(isRemoved)));
  await storeEdit(db, { ...foundOr404(live, 'pair'), isRemoved: true }, signature);
}
