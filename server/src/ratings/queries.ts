import type { Review } from '@halewise/core/care/review';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { ratingOf, spreadOf, type RatingSpread } from '@halewise/core/ratings/rating';
import { firstName } from '@halewise/core/users/user';
import { and, count, desc, eq, type BuildColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { users } from '../users/tables';
import type { ratingColumns } from './columns';

/** The ratings of one thing. Those that a moderator has hidden are left out of all that is read here. */
export interface Ratings {
  table: PgTable & BuildColumns<string, typeof ratingColumns, 'pg'>;
  which: SQL | undefined;
}

/** The row that carries their average and count. */
interface Rated {
  table: PgTable & Record<'id' | 'ratingAvg' | 'ratingCount', PgColumn>;
  id: string;
}

export async function readSpread(db: Database, { table, which }: Ratings): Promise<RatingSpread> {
  const tallies = await db
    .select({ stars: table.stars, count: count() })
    .from(table)
    .where(and(which, eq(table.hidden, false)))
    .groupBy(table.stars);
  return spreadOf(tallies);
}

export async function pageOfRatings(db: Database, { table, which }: Ratings, page: PageQuery): Promise<Page<Review>> {
  const { id, authorId, stars, text, hidden, writtenAt } = table;
  const rows = await db
    .select({ id, name: users.name, stars, text, writtenAt })
    .from(users)
    .innerJoin(table, eq(authorId, users.id))
    .where(and(which, eq(hidden, false), olderThan(page.cursor, { at: writtenAt, id })))
    .orderBy(desc(writtenAt), desc(id))
    .limit(page.limit + 1);
  const items = rows.map(({ name, ...rating }) => ({ ...rating, firstName: firstName(name) }));
  return toPage(items, page.limit, (last) => [last.writtenAt, last.id]);
}

/** Call it in the transaction that adds, edits, hides, restores or deletes a rating, after the change. */
export async function recount(tx: Database, { table, id }: Rated, ratings: Ratings): Promise<void> {
  // Counting only after the lock is won takes in every change that was committed before it.
  await tx.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
  const rating = ratingOf(await readSpread(tx, ratings));
  await tx.update(table).set(rating).where(eq(table.id, id));
}
