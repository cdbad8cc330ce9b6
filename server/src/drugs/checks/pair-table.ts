import type { PairFinding } from '@halewise/core/drugs/interaction';
import { and, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { pairId } from '../bundle/rules';
import { actingNamesOf } from '../directory/directory';
import type { Drug } from '../directory/drug';
import { currentInteractions } from '../tables';

/** By `pairId`. */
export type KnownPairs = Map<string, Omit<PairFinding, 'ingredients'>>;

const pairsAmongNames = prepared((db) => {
  const { drugA, drugB, kind, severity, note, advice, source, isRemoved } = currentInteractions;
  const names = sql.placeholder('names');
  return db
    .select({ drugA, drugB, kind, severity, note, advice, source })
    .from(currentInteractions)
    .where(and(sql`${drugA} = any(${names})`, sql`${drugB} = any(${names})`, not(isRemoved)))
    .prepare('pairs_among_names');
});

export async function readPairsAmong(db: Database, drugs: Drug[]): Promise<KnownPairs> {
  const rows = await pairsAmongNames(db).execute({ names: drugs.flatMap(actingNamesOf) });
  return new Map(rows.map(({ drugA, drugB, ...finding }) => [pairId(drugA, drugB), finding]));
}
