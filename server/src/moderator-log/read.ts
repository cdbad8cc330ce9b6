import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { LogLine } from '@halewise/core/moderation/log-line';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { users } from '../users/tables';
import { moderatorLog } from './tables';

const moderatorName = sql<string | null>`coalesce(${users.name}, ${users.email})`;

export async function pageOfLog(db: Database, { cursor, limit }: PageQuery): Promise<Page<LogLine>> {
  const rows = await db
    .select({ ...getTableColumns(moderatorLog), moderatorName })
    .from(moderatorLog)
    .leftJoin(users, eq(users.id, moderatorLog.moderatorId))
    .where(olderThan(cursor, moderatorLog))
    .orderBy(desc(moderatorLog.at), desc(moderatorLog.id))
    .limit(limit + 1);
  return toPage(rows, limit, (last) => [last.at, last.id]);
}
