import type { Review } from '@halewise/core/care/review';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { metresBetween } from '@halewise/core/geo/point';
import { toiletFilter, type ToiletSearch } from '@halewise/core/toilets/search';
import type { Toilet, ToiletDetail } from '@halewise/core/toilets/toilet';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { nearness } from '../geo/nearness';
import { foundOr404 } from '../http/refusal';
import { pageOfRatings, readSpread, type Ratings } from '../ratings/queries';
import { FILTER_CONDITIONS, toiletRatings, toilets } from './tables';

const isShown = and(eq(toilets.hidden, false), eq(toilets.closed, false));

export function ratingsOf(toiletId: string, such?: SQL): Ratings {
  return { table: toiletRatings, which: and(eq(toiletRatings.toiletId, toiletId), such) };
}

/** The radius is applied afterwards: in the query, it can lead PostgreSQL to read and sort all that lies within it. */
export async function nearestToilets(db: Database, search: ToiletSearch): Promise<Page<Toilet>> {
  const wanted = toiletFilter.options.filter((filter) => search[filter]).map((filter) => FILTER_CONDITIONS[filter]);
  const nearest = await db
    .select()
    .from(toilets)
    .where(and(isShown, ...wanted))
    .orderBy(nearness(toilets, search).order)
    .limit(search.limit);
  return { items: nearest.filter((toilet) => metresBetween(search, toilet) <= search.radius), nextCursor: null };
}

async function shownToilet(db: Database, id: string): Promise<typeof toilets.$inferSelect> {
  const rows = await db
    .select()
    .from(toilets)
    .where(and(eq(toilets.id, id), isShown));
  return foundOr404(rows, 'toilet');
}

export async function readToilet(db: Database, userId: string, id: string): Promise<ToiletDetail> {
  const { addedBy, importKey, ...toilet } = await shownToilet(db, id);
  const [ownRating = null] = await db
    .select()
    .from(toiletRatings)
    .where(and(eq(toiletRatings.toiletId, id), eq(toiletRatings.authorId, userId)));
  return {
    ...toilet,
    addedBy: addedBy === userId ? userId : null,
    isImported: importKey !== null,
    spread: await readSpread(db, ratingsOf(id)),
    ownRating,
  };
}

export async function pageOfComments(db: Database, id: string, page: PageQuery): Promise<Page<Review>> {
  const toilet = await shownToilet(db, id);
  return pageOfRatings(db, ratingsOf(toilet.id, ne(toiletRatings.text, '')), page);
}
