import type { Position, PositionInput } from '@halewise/core/ambulance/dispatch';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import { ambulanceRequests, crewDuties } from './tables';

const given = (name: string): SQL => sql`${sql.placeholder(name)}`;
const GIVEN_POSITION = { crewLat: given('lat'), crewLng: given('lng'), crewAt: given('at') };

function isTheirsAndOlder({ crewId, crewAt }: { crewId: Column; crewAt: Column }): SQL {
  return sql`${crewId} = ${given('crewId')} and (${crewAt} is null or ${crewAt} <= ${given('at')})`;
}

const moveOnDuty = prepared((db) =>
  db.update(crewDuties).set(GIVEN_POSITION).where(isTheirsAndOlder(crewDuties)).prepare('move_crew_on_duty'),
);

const moveOnJob = prepared((db) =>
  db
    .update(ambulanceRequests)
    .set(GIVEN_POSITION)
    .where(and(eq(ambulanceRequests.id, given('id')), isTheirsAndOlder(ambulanceRequests)))
    .prepare('move_crew_on_job'),
);

/** A time in the future counts as now. Otherwise it would shut out every position until then. */
function timed({ lat, lng, at }: PositionInput, now: Date): Position {
  const present = now.toISOString();
  return { lat, lng, at: at && at < present ? at : present };
}

export async function saveDutyPosition(db: Database, crewId: string, sent: PositionInput, now: Date): Promise<void> {
  await moveOnDuty(db).execute({ crewId, ...timed(sent, now) });
}

export async function saveJobPosition(
  db: Database,
  job: { id: string; crewId: string },
  sent: PositionInput,
  now: Date,
): Promise<void> {
  await moveOnJob(db).execute({ ...job, ...timed(sent, now) });
}
