import { STUCK_AFTER_MINUTES, type StuckJob } from '@halewise/core/ambulance/stuck-job';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { crews } from '../accounts/tables';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { recordModeratorAction } from '../moderator-log/record';
import { lockRequest, makeMove } from './moves';
import { ambulanceRequests } from './tables';

const { id, status, ending, crewId, crewAt, updatedAt } = ambulanceRequests;
const lastHeardAt = sql`greatest(${crewAt}, ${updatedAt})`.mapWith(updatedAt);

function isStuck(now: Date): SQL {
  const ago = (minutes: number): string => subMinutes(now, minutes).toISOString();
  return sql`${ending} is null and ${status} <> 'requested'
    and (${lastHeardAt} <= ${ago(STUCK_AFTER_MINUTES.silent)} or ${updatedAt} <= ${ago(STUCK_AFTER_MINUTES.unchanged)})`;
}

function findJobs(db: Database, which: SQL | undefined, limit: number): Promise<StuckJob[]> {
  return db
    .select({ id, status, updatedAt, lastHeardAt, unitName: crews.unitName, crewPhone: crews.phone })
    .from(ambulanceRequests)
    .leftJoin(crews, eq(crews.userId, crewId))
    .where(which)
    .orderBy(desc(updatedAt), desc(id))
    .limit(limit);
}

export async function pageOfStuckJobs(db: Database, { cursor, limit }: PageQuery, now: Date): Promise<Page<StuckJob>> {
  const rows = await findJobs(db, and(isStuck(now), olderThan(cursor, { at: updatedAt, id })), limit + 1);
  return toPage(rows, limit, (last) => [last.updatedAt, last.id]);
}

export function closeStuckJob(
  db: Database,
  { jobId, moderatorId, reason }: { jobId: string; moderatorId: string; reason: string },
  now: Date,
): Promise<void> {
  return db.transaction(async (tx) => {
    const request = await lockRequest(tx, eq(id, jobId), isStuck(now));
    if (!request) throw new Refusal(404, 'not_found', 'This job has ended, or is moving again.');

    const [job] = await findJobs(tx, eq(id, jobId), 1);
    const subject = job?.unitName ?? 'A crew that has left';
    await makeMove(tx, request, 'close', now);
    await recordModeratorAction(tx, { moderatorId, action: 'closed_job', subject, reason, at: now.toISOString() });
  });
}
