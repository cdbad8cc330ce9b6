import { crewJob, type DispatchBoard, type PastJob } from '@halewise/core/ambulance/dispatch';
import { crewPositionOf } from '@halewise/core/ambulance/tracking';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { and, desc, eq } from 'drizzle-orm';
import { crews } from '../accounts/tables';
import type { Database } from '../database/connect';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { foundOr404 } from '../http/refusal';
import { users } from '../users/tables';
import { offersFor } from './offers';
import { ambulanceRequests, crewDuties, crewPastJobs } from './tables';

const CALLED_OFF_SHOWN_MS = 10 * MINUTE_MS;

export async function pageOfPastJobs(db: Database, crewId: string, query: PageQuery): Promise<Page<PastJob>> {
  const { id, endedAt } = crewPastJobs;
  const rows = await db
    .select()
    .from(crewPastJobs)
    .where(and(eq(crewPastJobs.crewId, crewId), olderThan(query.cursor, { at: endedAt, id })))
    .orderBy(desc(endedAt), desc(id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (last) => [last.endedAt, last.id]);
}

async function justCalledOff(db: Database, crewId: string, now: Date): Promise<PastJob | null> {
  const [last] = (await pageOfPastJobs(db, crewId, { limit: 1 })).items;
  if (last?.outcome !== 'cancelled' && last?.outcome !== 'closed') return null;
  return now.getTime() - Date.parse(last.endedAt) < CALLED_OFF_SHOWN_MS ? last : null;
}

export async function readBoard(db: Database, crewId: string, now: Date): Promise<DispatchBoard> {
  const rows = await db
    .select({ unitName: crews.unitName, duty: crewDuties, held: ambulanceRequests, patientName: users.name })
    .from(crews)
    .leftJoin(crewDuties, eq(crewDuties.crewId, crews.userId))
    .leftJoin(ambulanceRequests, eq(ambulanceRequests.crewId, crews.userId))
    .leftJoin(users, eq(users.id, ambulanceRequests.patientId))
    .where(eq(crews.userId, crewId));
  const { unitName, duty, held, patientName } = foundOr404(rows, 'crew');
  const crew = { unitName, isOnDuty: duty !== null, asOf: now.toISOString() };

  if (held) {
    const job = crewJob.parse({ ...held, patientName });
    return { ...crew, position: crewPositionOf(held), job, offers: [], calledOff: null };
  }
  const position = duty && crewPositionOf(duty);
  const offers = position ? await offersFor(db, crewId, position, now) : [];
  return { ...crew, position, job: null, offers, calledOff: await justCalledOff(db, crewId, now) };
}
