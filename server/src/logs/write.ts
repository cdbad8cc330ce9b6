import { sortKeyOf, type Log, type LogEntry } from '@halewise/core/logs/log';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { logCounters, logEntries } from './tables';

const raiseCounter = {
  target: logCounters.ownerId,
  set: { lastChange: sql`${logCounters.lastChange} + excluded.last_change` },
};

const upsertEntries = prepared((db) => {
  const [ownerId, count] = [sql.placeholder('ownerId'), sql.placeholder('count')];
  const counter = db
    .$with('counter')
    .as(db.insert(logCounters).values({ ownerId, lastChange: count }).onConflictDoUpdate(raiseCounter).returning());
  return db
    .with(counter)
    .insert(logEntries)
    .select(
      sql`select counter.owner_id, ${sql.placeholder('kind')}, sent.id, counter.last_change - sent."fromEnd",
            sent."editedAt", sent."sortKey", sent."parentId", sent.data
          from counter, jsonb_to_recordset(${sql.placeholder('rows')})
            as sent(id uuid, "fromEnd" int, "editedAt" timestamptz, "sortKey" text, "parentId" uuid, data jsonb)`,
    )
    .onConflictDoUpdate({
      target: [logEntries.ownerId, logEntries.id, logEntries.kind],
      set: {
        change: sql`excluded.change`,
        editedAt: sql`excluded.edited_at`,
        sortKey: sql`excluded.sort_key`,
        parentId: sql`excluded.parent_id`,
        data: sql`excluded.data`,
      },
      setWhere: sql`${logEntries.data} is not null and ${logEntries.editedAt} < excluded.edited_at
        and excluded.id <> all(${sql.placeholder('createOnlyIds')})`,
    })
    .returning({ id: logEntries.id })
    .prepare('upsert_log_entries');
});

/**
 * Stores each entry unless its id holds a deletion or a version at least as new, and answers with the ids stored.
 * The entries' ids must differ. Those in `createOnlyIds` never replace anything.
 */
export async function writeEntries<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  entries: Entry[],
  createOnlyIds: string[] = [],
): Promise<Set<string>> {
  const rows = entries.map((entry, place) => ({
    id: entry.id,
    fromEnd: entries.length - 1 - place,
    editedAt: entry.editedAt,
    sortKey: sortKeyOf(log, entry),
    parentId: log.parent?.idOf(entry),
    data: entry,
  }));
  const values = { ownerId, kind: log.kind, count: rows.length, rows: JSON.stringify(rows), createOnlyIds };
  const stored = await upsertEntries(db).execute(values);
  return new Set(stored.map(({ id }) => id));
}

/** Runs `work` in a transaction during which nothing else writes to this owner's logs. */
export function withLogsLocked<Result>(
  db: Database,
  ownerId: string,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.insert(logCounters).values({ ownerId, lastChange: 0 }).onConflictDoUpdate(raiseCounter);
    return work(tx);
  });
}

/** Deletes an entry and its children, for good. Call it with the logs locked. */
export async function deleteEntryTree(tx: Database, ownerId: string, log: Log, id: string): Promise<void> {
  await tx.execute(sql`
    with family as (
      select id, kind from log_entries
      where owner_id = ${ownerId} and (id = ${id} and kind = ${log.kind} or parent_id = ${id})
    ),
    numbered as (select id, kind, row_number() over () - 1 as from_end from family),
    counter as (
      update log_counters set last_change = last_change + (select count(*) from family)
      where owner_id = ${ownerId} returning last_change
    )
    update log_entries entry
    set data = null, sort_key = '', parent_id = null, change = counter.last_change - numbered.from_end
    from numbered, counter
    where entry.owner_id = ${ownerId} and entry.id = numbered.id and entry.kind = numbered.kind`);
}

/** Marks an id that was never stored as deleted, in case the write that it overtook is still on its way. */
export async function retireId(tx: Database, ownerId: string, log: Log, id: string): Promise<void> {
  await tx.insert(logEntries).values({ ownerId, kind: log.kind, id, change: 0, editedAt: sql`now()`, sortKey: '' });
}
