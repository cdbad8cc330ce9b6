import { id } from '@halewise/core/contracts/fields';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { sortKeyOf, type Log, type LogEntry } from '@halewise/core/logs/log';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { readCursor, toPage } from '../http/paging';
import { logEntries } from './tables';

const pageKey = z.tuple([z.string(), id]);
const AFTER_EVERY_ENTRY = ['9999', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

const entriesBefore = prepared((db) =>
  db
    .select({ json: sql<string>`${logEntries.data}::text` })
    .from(logEntries)
    .where(
      and(
        eq(logEntries.ownerId, sql.placeholder('ownerId')),
        eq(logEntries.kind, sql.placeholder('kind')),
        isNotNull(logEntries.data),
        sql`(${logEntries.sortKey}, ${logEntries.id}) < (${sql.placeholder('sortKey')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(logEntries.sortKey), desc(logEntries.id))
    .limit(sql.placeholder('limit'))
    .prepare('log_entries_before'),
);

/** A page of a log, newest first, with each entry as the JSON text that was checked when it was written. */
export async function pageOfEntryTexts(
  db: Database,
  ownerId: string,
  log: Log,
  { limit, cursor }: PageQuery,
): Promise<Page<string>> {
  const [sortKey, id] = readCursor(cursor, pageKey) ?? AFTER_EVERY_ENTRY;
  const rows = await entriesBefore(db).execute({ ownerId, kind: log.kind, sortKey, id, limit: limit + 1 });
  const texts = rows.map(({ json }) => json);
  return toPage(texts, limit, (text) => {
    const last: LogEntry = JSON.parse(text);
    return [sortKeyOf(log, last), last.id];
  });
}

/** Sends the entries as they are stored. Parsing them only to write them out again would double a list's cost. */
export function sendPage(reply: FastifyReply, { items, nextCursor }: Page<string>): FastifyReply {
  return reply
    .type('application/json')
    .send(`{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
