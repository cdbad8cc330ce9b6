import type { Log, LogEntry } from '@halewise/core/logs/log';
import { and, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { sharedLookup } from '../database/shared-lookup';
import { logEntries } from './tables';

/** The entries of one of the logs that were read, in no particular order. */
export type EntriesOf = <Entry extends LogEntry>(log: Log<Entry>) => Entry[];

/** Reads several of an owner's short logs whole, in one prepared statement. */
export function shortLogsReader(name: string, logs: Log[]): (db: Database, ownerId: string) => Promise<EntriesOf> {
  const kinds = logs.map(({ kind }) => kind);
  const isOwned = sql`${logEntries.ownerId} = any(${sql.placeholder('keys')})`;
  const rowsOf = sharedLookup((db) =>
    db
      .select({ key: logEntries.ownerId, kind: logEntries.kind, data: logEntries.data })
      .from(logEntries)
      .where(and(isOwned, inArray(logEntries.kind, kinds), isNotNull(logEntries.data)))
      .prepare(name),
  );

  return async (db, ownerId) => {
    const rows = await rowsOf(db, ownerId);
    // `data` was checked by its log's contract when it was written.
    return <Entry extends LogEntry>(log: Log<Entry>) =>
      rows.filter(({ kind }) => kind === log.kind).map(({ data }) => data as Entry);
  };
}
