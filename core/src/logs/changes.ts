import { z } from 'zod';

export const changesQuery = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(1000).default(1000),
});
export type ChangesQuery = z.infer<typeof changesQuery>;

/** `entry` is null for a deletion. Otherwise the reader checks it with its own log's contract. */
const change = z.object({ kind: z.string(), id: z.string(), entry: z.unknown() });

export const changesPage = z.object({
  items: z.array(change),
  nextCursor: z.number(),
  hasMore: z.boolean(),
  /** Changes when the database is restored from a backup, which voids every cursor. Null before the first write. */
  epoch: z.string().nullable(),
});
export type ChangesPage = z.infer<typeof changesPage>;
