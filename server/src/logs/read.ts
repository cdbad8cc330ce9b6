import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { ChangesPage, ChangesQuery } from '@halewise/core/logs/changes';
import type { Log, LogEntry } from '@halewise/core/logs/log';
import { and, eq, gt, gte, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { pageOfEntryTexts } from './page';
import { logCounters, logEntries } from './tables';

function inLog(ownerId: string, log: Log): SQL | undefined {
  return and(eq(logEntries.ownerId, ownerId), eq(logEntries.kind, log.kind));
}

/** `data` was checked by its log's contract when it was written. */
function storedEntry<Entry>(): SQL<Entry> {
  return sql<Entry>`${logEntries.data}`;
}

/** A page of a log, newest first. */
export async function pageOfEntries<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  query: PageQuery,
): Promise<Page<Entry>> {
  const { items, nextCursor } = await pageOfEntryTexts(db, ownerId, log, query);
  return { items: items.map((text): Entry => JSON.parse(text)), nextCursor };
}

/** A short log whole, or a growing one from a date or instant on. Oldest first. */
export async function readEntries<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  from = '',
): Promise<Entry[]> {
  const rows = await db
    .select({ entry: storedEntry<Entry>() })
    .from(logEntries)
    .where(and(inLog(ownerId, log), isNotNull(logEntries.data), gte(logEntries.sortKey, from)))
    .orderBy(logEntries.sortKey, logEntries.id);
  return rows.map(({ entry }) => entry);
}

/** The entries with these ids: null for a deleted one, and absent for one that never existed. */
export async function findEntries<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  ids: string[],
): Promise<Map<string, Entry | null>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .select({ id: logEntries.id, entry: storedEntry<Entry | null>() })
    .from(logEntries)
    .where(and(inLog(ownerId, log), inArray(logEntries.id, ids)));
  return new Map(rows.map((row) => [row.id, row.entry]));
}

export async function readChanges(db: Database, ownerId: string, { since, limit }: ChangesQuery): Promise<ChangesPage> {
  const rows = await db
    .select({ kind: logEntries.kind, id: logEntries.id, entry: logEntries.data, change: logEntries.change })
    .from(logEntries)
    .where(and(eq(logEntries.ownerId, ownerId), gt(logEntries.change, since)))
    .orderBy(logEntries.change)
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  const [counter] = await db.select().from(logCounters).where(eq(logCounters.ownerId, ownerId));
  // A cursor that is ahead of the counter comes back smaller, which also tells the phone of a restore.
  const nextCursor = items.at(-1)?.change ?? Math.min(since, counter?.lastChange ?? 0);
  return { items, nextCursor, hasMore: rows.length > limit, epoch: counter?.epoch ?? null };
}
