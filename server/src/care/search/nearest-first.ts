import type { CareSearch } from '@halewise/core/care/search';
import { id } from '@halewise/core/contracts/fields';
import type { Page } from '@halewise/core/contracts/page';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { searchForgivingly } from '../../facilities/name-search';
import { facilities } from '../../facilities/tables';
import { nearness } from '../../geo/nearness';
import { readCursor, toPage } from '../../http/paging';

const FIRST_REACH_M = 2500;
const WIDENING = 4;

const cursorKey = z.tuple([z.number().min(0), id, z.boolean()]);

/** What a query over `facilities` needs in order to read one page. */
interface QueryParts {
  distance: SQL<number>;
  isForgiving: boolean;
  /** At a verified facility in the circle, and after the cursor. */
  isInReach(rowId: SQLWrapper): SQL | undefined;
}

/** Reads a page in widening circles, so that a wide search stops as soon as it has enough. */
export async function nearestFirst<Row extends { id: string; metres: number }>(
  search: CareSearch,
  read: (parts: QueryParts) => Promise<Row[]>,
): Promise<Page<Row>> {
  const [lastMetres = 0, lastId, wasForgiving] = readCursor(search.cursor, cursorKey) ?? [];
  const near = nearness(facilities, search);
  const isAfterCursor = (rowId: SQLWrapper): SQL | undefined =>
    lastId ? sql`(${near.metres}, ${rowId}) > (${lastMetres}, ${lastId})` : undefined;

  async function readWithin(reach: number, isForgiving: boolean): Promise<Row[]> {
    const isInCircle = and(eq(facilities.verified, true), near.isWithin(Math.min(reach, search.radius)));
    const rows = await read({
      distance: near.metres,
      isForgiving,
      isInReach: (rowId) => and(isInCircle, isAfterCursor(rowId)),
    });
    return rows.length > search.limit || reach >= search.radius ? rows : readWithin(reach * WIDENING, isForgiving);
  }

  const found = await searchForgivingly(
    search.q,
    (isForgiving) => readWithin(lastMetres + FIRST_REACH_M, isForgiving),
    wasForgiving,
  );
  return toPage(found.rows, search.limit, (last) => [last.metres, last.id, found.isForgiving]);
}
