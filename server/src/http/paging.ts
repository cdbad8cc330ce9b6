import type { Page } from '@halewise/core/contracts/page';
import type { z } from 'zod';
import { invalid } from './refusal';

/** Makes a page from rows read with `limit + 1`: the extra row shows that there is a next page. */
export function toPage<Item>(rows: Item[], limit: number, keyOf: (last: Item) => unknown[]): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}

/** The key that `toPage` put in a cursor, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'That cursor is not one of ours. Start from the first page.' });
  }
}
