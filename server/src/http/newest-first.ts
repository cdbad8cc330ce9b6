import { id, instant } from '@halewise/core/contracts/fields';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor } from './paging';

export const momentKey = z.tuple([instant, id]);

/** For a list ordered by `at` and then `id`, newest first: the rows that come after a cursor. */
export function olderThan(cursor: string | undefined, columns: { at: Column; id: Column }): SQL | undefined {
  const key = readCursor(cursor, momentKey);
  return key && sql`(${columns.at}, ${columns.id}) < ${key}`;
}
