import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { SymptomCheck } from '@halewise/core/symptoms/check';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { foundOr404 } from '../http/refusal';
import { symptomChecks } from './tables';

const isOwn = (ownerId: string, id: string): SQL | undefined =>
  and(eq(symptomChecks.ownerId, ownerId), eq(symptomChecks.id, id));

export async function saveCheck(db: Database, ownerId: string, check: SymptomCheck): Promise<void> {
  await db
    .insert(symptomChecks)
    .values({ ownerId, ...check })
    .onConflictDoUpdate({ target: [symptomChecks.ownerId, symptomChecks.id], set: check });
}

export async function pageOfChecks(db: Database, ownerId: string, query: PageQuery): Promise<Page<SymptomCheck>> {
  const { createdAt: at, id } = symptomChecks;
  const rows = await db
    .select()
    .from(symptomChecks)
    .where(and(eq(symptomChecks.ownerId, ownerId), olderThan(query.cursor, { at, id })))
    .orderBy(desc(at), desc(id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.createdAt, last.id]);
}

export async function readCheck(db: Database, ownerId: string, id: string): Promise<SymptomCheck> {
  return foundOr404(await db.select().from(symptomChecks).where(isOwn(ownerId, id)), 'check');
}

export async function deleteCheck(db: Database, ownerId: string, id: string): Promise<void> {
  foundOr404(await db.delete(symptomChecks).where(isOwn(ownerId, id)).returning({ id: symptomChecks.id }), 'check');
}
