import { NEXT_STEP, type CrewJob } from '@halewise/core/ambulance/dispatch';
import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { pointBetween, wrapLongitude } from '@halewise/core/geo/area';
import { metresBetween, type Point } from '@halewise/core/geo/point';
import { readBoard } from '@halewise/server/ambulance/board';
import { actAsCrew } from '@halewise/server/ambulance/crew-actions';
import { endDuty, startDuty } from '@halewise/server/ambulance/duty';
import { isHeardFrom } from '@halewise/server/ambulance/offers';
import { saveDutyPosition, saveJobPosition } from '@halewise/server/ambulance/positions';
import { readRequest } from '@halewise/server/ambulance/requests';
import { ambulanceRequests, crewDuties } from '@halewise/server/ambulance/tables';
import type { ServerParts } from '@halewise/server/parts';
import { and, eq, ne } from 'drizzle-orm';
import { seedCrew } from './demo/ambulance';
import { TOWN_CENTRE } from './town/centre';

// Faster than life, so that the drive can be watched in two minutes.
const METRES_A_STEP = 90;
// Each status lasts long enough for the patient's screen to show it.
const PAUSE_MS = 2 * UPDATE_EVERY_MS;

const stationNear = ({ lat, lng }: Point): Point => ({ lat: lat + 0.012, lng: wrapLongitude(lng + 0.014) });

async function lookForWork({ db, now }: ServerParts, crewId: string): Promise<void> {
  const peopleOnDuty = await db.$count(crewDuties, and(ne(crewDuties.crewId, crewId), isHeardFrom(now())));
  if (peopleOnDuty > 0) return endDuty(db, crewId);

  // It waits near the request, so that a real phone far from the demo town is answered too.
  const [waiting] = await db.select().from(ambulanceRequests).where(eq(ambulanceRequests.status, 'requested'));
  await startDuty(db, crewId);
  await saveDutyPosition(db, crewId, stationNear(waiting ?? TOWN_CENTRE), now());
  if (waiting && hasPaused(waiting, now()))
    await actAsCrew(db, 'accept', { crewId, requestId: waiting.id, now: now() });
}

function hasPaused({ updatedAt }: { updatedAt: string }, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) >= PAUSE_MS;
}

async function carryOn({ db, now }: ServerParts, crewId: string, job: CrewJob, position: Point): Promise<void> {
  const share = job.status === 'en_route' ? Math.min(1, METRES_A_STEP / metresBetween(position, job)) : 0;
  await saveJobPosition(db, { id: job.id, crewId }, pointBetween(position, job, share), now());

  const isReady =
    job.status === 'en_route' ? share === 1 : hasPaused(await readRequest(db, crewId, job.id, now()), now());
  if (isReady) await actAsCrew(db, NEXT_STEP[job.status], { crewId, requestId: job.id, now: now() });
}

export async function moveDemoCrew(parts: ServerParts): Promise<void> {
  const crewId = await seedCrew(parts, 'demo-crew', 'Demo unit 7');
  const { job, position } = await readBoard(parts.db, crewId, parts.now());
  await (job && position ? carryOn(parts, crewId, job, position) : lookForWork(parts, crewId));
}

/** A crew that takes each request and drives to it, unless a person is on duty. */
export function startDemoCrew(parts: ServerParts): () => void {
  const timer = setInterval(() => moveDemoCrew(parts).catch(console.error), UPDATE_EVERY_MS);
  return () => clearInterval(timer);
}
