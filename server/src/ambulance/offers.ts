import { NEARBY_M, SILENT_AFTER_MS, type Offer } from '@halewise/core/ambulance/dispatch';
import type { Point } from '@halewise/core/geo/point';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, gte, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { nearness } from '../geo/nearness';
import { users } from '../users/tables';
import { ambulanceRequests, crewDeclines, crewDuties } from './tables';

const MAX_OFFERS = 20;
const crewPlace = { lat: crewDuties.crewLat, lng: crewDuties.crewLng };
const hasNoJob = sql`not exists (select from ${ambulanceRequests} where ${eq(ambulanceRequests.crewId, crewDuties.crewId)})`;

function hasNotDeclined(crewId: Column | string, requestId: Column | string): SQL {
  const isTheirs = and(eq(crewDeclines.crewId, crewId), eq(crewDeclines.requestId, requestId));
  return sql`not exists (select from ${crewDeclines} where ${isTheirs})`;
}

export function isHeardFrom(now: Date): SQL {
  return gte(crewDuties.crewAt, subMilliseconds(now, SILENT_AFTER_MS).toISOString());
}

/** Whether any crew could take a request from this place. Given the request's id, those who declined it are left out. */
export async function hasFreeCrew(db: Database, place: Point & { id?: string }, now: Date): Promise<boolean> {
  const found = await db
    .select({ crewId: crewDuties.crewId })
    .from(crewDuties)
    .innerJoin(users, and(eq(users.id, crewDuties.crewId), eq(users.standing, 'active')))
    .where(
      and(
        isHeardFrom(now),
        hasNoJob,
        nearness(crewPlace, place).isWithin(NEARBY_M),
        place.id ? hasNotDeclined(crewDuties.crewId, place.id) : undefined,
      ),
    )
    .limit(1);
  return found.length > 0;
}

/** The longest wait comes first, so that a new request never moves a button under the crew's thumb. */
export function offersFor(db: Database, crewId: string, crewPoint: Point, now: Date): Promise<Offer[]> {
  const { id, lat, lng, note, createdAt, status, lapsesAt } = ambulanceRequests;
  const near = nearness(ambulanceRequests, crewPoint);
  return db
    .select({ id, lat, lng, note, createdAt, metres: near.metres })
    .from(ambulanceRequests)
    .where(
      and(
        eq(status, 'requested'),
        gt(lapsesAt, now.toISOString()),
        near.isWithin(NEARBY_M),
        hasNotDeclined(crewId, id),
      ),
    )
    .orderBy(createdAt, id)
    .limit(MAX_OFFERS);
}

export async function hideFromCrew(db: Database, crewId: string, requestId: string): Promise<void> {
  await db.insert(crewDeclines).values({ requestId, crewId }).onConflictDoNothing();
}
