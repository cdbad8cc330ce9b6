import type { Page } from '@halewise/core/contracts/page';
import type { ReportedItem, ReportedItemsQuery } from '@halewise/core/moderation/reported-item';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { REPORTABLES, type Content } from './reportables';
import { itemReports, reportedItems } from './tables';

const NOTES_A_REASON = 3;

type Tally = ReportedItem['reasons'][number] & { itemId: string };

function tallyReasons(db: Database, ids: string[]): Promise<Tally[]> {
  const { itemId, reason, note, at } = itemReports;
  const notes = sql<string[]>`(array_remove(array_agg(${note} order by ${at} desc), ''))[1:${NOTES_A_REASON}]`;
  return db
    .select({ itemId, reason, count: count(), notes })
    .from(itemReports)
    .where(inArray(itemId, ids))
    .groupBy(itemId, reason)
    .orderBy(desc(count()), reason);
}

async function readContents(db: Database, ids: string[]): Promise<Map<string, Content>> {
  const ofEachKind = await Promise.all(Object.values(REPORTABLES).map(({ read }) => read(db, ids)));
  return new Map(ofEachKind.flat().map((content) => [content.id, content]));
}

export async function pageOfReportedItems(db: Database, query: ReportedItemsQuery): Promise<Page<ReportedItem>> {
  const rows = await db
    .select()
    .from(reportedItems)
    .where(and(eq(reportedItems.status, query.status), olderThan(query.cursor, reportedItems)))
    .orderBy(desc(reportedItems.at), desc(reportedItems.id))
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, (last) => [last.at, last.id]);

  const ids = page.items.map(({ id }) => id);
  const [contents, tallies] = await Promise.all([readContents(db, ids), tallyReasons(db, ids)]);
  const items = page.items.flatMap((item) => {
    const content = contents.get(item.id);
    // Its author may have deleted it since the page was read.
    return content ? [{ ...item, ...content, reasons: tallies.filter(({ itemId }) => itemId === item.id) }] : [];
  });
  return { ...page, items };
}
