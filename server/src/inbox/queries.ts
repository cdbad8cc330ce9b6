import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { InboxNotice } from '@halewise/core/inbox/notice';
import { and, desc, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { facilities } from '../facilities/tables';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { inboxNotices } from './tables';

const isFor = (patientId: string): SQL => eq(inboxNotices.patientId, patientId);
const isUnread = eq(inboxNotices.isRead, false);

export async function pageOfNotices(db: Database, patientId: string, query: PageQuery): Promise<Page<InboxNotice>> {
  const rows = await db
    .select({ ...getTableColumns(inboxNotices), facilityName: facilities.name })
    .from(inboxNotices)
    .innerJoin(facilities, eq(facilities.id, inboxNotices.facilityId))
    .where(and(isFor(patientId), olderThan(query.cursor, inboxNotices)))
    .orderBy(desc(inboxNotices.at), desc(inboxNotices.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.at, last.id]);
}

export function countUnread(db: Database, patientId: string): Promise<number> {
  return db.$count(inboxNotices, and(isFor(patientId), isUnread));
}

async function markRead(db: Database, patientId: string, which: SQL): Promise<void> {
  await db
    .update(inboxNotices)
    .set({ isRead: true })
    .where(and(isFor(patientId), isUnread, which));
}

export function markReadUpTo(db: Database, patientId: string, upTo: string): Promise<void> {
  return markRead(db, patientId, lte(inboxNotices.at, upTo));
}

export function markReadAbout(db: Database, patientId: string, subjectId: string): Promise<void> {
  return markRead(db, patientId, eq(inboxNotices.subjectId, subjectId));
}

export async function removeNoticesAbout(db: Database, patientId: string, subjectId: string): Promise<void> {
  await db.delete(inboxNotices).where(and(isFor(patientId), eq(inboxNotices.subjectId, subjectId)));
}
