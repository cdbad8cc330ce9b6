import { calendarDate, id, instant } from '@halewise/core/contracts/fields';
import type { Page } from '@halewise/core/contracts/page';
import type { HospitalRecord, RecordsQuery } from '@halewise/core/records/record';
import type { User } from '@halewise/core/users/user';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { facilities } from '../facilities/tables';
import { readCursor, toPage } from '../http/paging';
import { foundOr404 } from '../http/refusal';
import { users } from '../users/tables';
import { matchingSearch } from './search';
import { hospitalRecords as records } from './tables';

const withdrawers = alias(users, 'withdrawers');
const pageKey = z.tuple([calendarDate, instant, id]);

/** The one rule of access: a record is for its patient and for the facility that published it. */
export function readableBy(user: User): SQL {
  if (user.role === 'patient') return eq(records.patientId, user.id);
  return user.role === 'staff' && user.facilityId ? eq(records.facilityId, user.facilityId) : sql`false`;
}

async function readRecords(
  db: Database,
  user: User,
  which: SQL | undefined,
  limit: number,
): Promise<(HospitalRecord & { publishedAt: string })[]> {
  const rows = await db
    .select({
      ...getTableColumns(records),
      facilityName: facilities.name,
      patientName: users.name,
      withdrawnByName: withdrawers.name,
    })
    .from(records)
    .innerJoin(facilities, eq(facilities.id, records.facilityId))
    .leftJoin(users, eq(users.id, records.patientId))
    .leftJoin(withdrawers, eq(withdrawers.id, records.withdrawnBy))
    .where(and(readableBy(user), which))
    .orderBy(desc(records.issuedAt), desc(records.publishedAt), desc(records.id))
    .limit(limit);
  return user.role === 'staff' ? rows : rows.map((row) => ({ ...row, withdrawnByName: null, withdrawalReason: null }));
}

export async function pageOfRecords(db: Database, user: User, query: RecordsQuery): Promise<Page<HospitalRecord>> {
  const before = readCursor(query.cursor, pageKey);
  const which = and(
    before && sql`(${records.issuedAt}, ${records.publishedAt}, ${records.id}) < ${before}`,
    query.type && eq(records.type, query.type),
    query.facilityId ? eq(records.facilityId, query.facilityId) : undefined,
    query.q ? await matchingSearch(db, user, query.q) : undefined,
  );
  const rows = await readRecords(db, user, which, query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.issuedAt, last.publishedAt, last.id]);
}

export async function readRecord(db: Database, user: User, recordId: string): Promise<HospitalRecord> {
  return foundOr404(await readRecords(db, user, eq(records.id, recordId), 1), 'record');
}
