import type { PairFinding } from '@halewise/core/drugs/interaction';
import { and, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { pairId } from '../bundle/rules';
import { actingNamesOf } from '../directory/directory';
import type { Drug } from '../directory/drug';
import { currentInteractions } from '../tables';

interface KnownPair {
  finding: Omit<PairFinding, 'ingredients'>;
  /** The ingredients that count only when taken by mouth. */
  swallowed: string[];
}

/** By `pairId`. */
export type KnownPairs = Map<string, KnownPair>;

const pairsAmongNames = prepared((db) => {
  const { drugA, drugB, kind, severity, note, advice, source, swallowed, isRemoved } = currentInteractions;
  const names = sql.placeholder('names');
  return db
    .select({ drugA, drugB, kind, severity, note, advice, source, swallowed })
    .from(currentInteractions)
    .where(and(sql`${drugA} = any(${names})`, sql`${drugB} = any(${names})`, not(isRemoved)))
    .prepare('pairs_among_names');
});

export async function readPairsAmong(db: Database, drugs: Drug[]): Promise<KnownPairs> {
  const rows = await pairsAmongNames(db).execute({ names: drugs.flatMap(actingNamesOf) });
  return new Map(rows.map(({ drugA, drugB, swallowed, ...finding }) => [pairId(drugA, drugB), { finding, swallowed }]));
}
