import type { Page, PageQuery } from '@halewise/core/contracts/page';
import type { RecordAccess } from '@halewise/core/records/look-up';
import type { User } from '@halewise/core/users/user';
import { and, desc, eq } from 'drizzle-orm';
import { facilityIdOf } from '../accounts/workplace';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { facilities } from '../facilities/tables';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { hospitalRecords, recordAccesses } from './tables';

type Access = Pick<typeof recordAccesses.$inferInsert, 'kind' | 'patientId' | 'recordId' | 'at'>;

/** Answers with the id of the new line. */
export async function logAccess(db: Database, staff: User, access: Access): Promise<string> {
  const line = { ...access, staffId: staff.id, facilityId: facilityIdOf(staff) };
  return onlyRow(await db.insert(recordAccesses).values(line).returning()).id;
}

export async function pageOfAccesses(db: Database, patientId: string, query: PageQuery): Promise<Page<RecordAccess>> {
  const { id, kind, at } = recordAccesses;
  const rows = await db
    .select({ id, kind, at, facilityName: facilities.name, recordTitle: hospitalRecords.title })
    .from(recordAccesses)
    .innerJoin(facilities, eq(facilities.id, recordAccesses.facilityId))
    .leftJoin(hospitalRecords, eq(hospitalRecords.id, recordAccesses.recordId))
    .where(and(eq(recordAccesses.patientId, patientId), olderThan(query.cursor, recordAccesses)))
    .orderBy(desc(at), desc(id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.at, last.id]);
}
