import { MAX_PAGE_SIZE, type Page } from '@halewise/core/contracts/page';
import { logsByKind } from '@halewise/core/logs/all-logs';
import type { Log, LogEntry } from '@halewise/core/logs/log';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { pageOfEntries } from '../../logs/read';
import { logEntries } from '../../logs/tables';
import { followReadings } from '../../pregnancy/check-up-vitals';

export async function logsInUse(db: Database, ownerId: string): Promise<Log[]> {
  const used = await db
    .selectDistinct({ kind: logEntries.kind })
    .from(logEntries)
    .where(and(eq(logEntries.ownerId, ownerId), isNotNull(logEntries.data)));
  return used.flatMap(({ kind }) => logsByKind.get(kind) ?? []);
}

/** A whole log, newest first. Each page is a query of its own, so a slow download holds no connection. */
export async function* pagesOf<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
): AsyncGenerator<Entry[]> {
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Entry> = await pageOfEntries(db, ownerId, log, { limit: MAX_PAGE_SIZE, cursor });
    yield await followReadings(db, ownerId, page.items);
    cursor = page.nextCursor;
  }
}
