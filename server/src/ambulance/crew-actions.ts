import { NEARBY_M, type CrewAction } from '@halewise/core/ambulance/dispatch';
import type { Move, RequestStatus } from '@halewise/core/ambulance/status';
import { crewPositionOf } from '@halewise/core/ambulance/tracking';
import { metresBetween } from '@halewise/core/geo/point';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { violates } from '../database/errors';
import { conflict, notFound, Refusal } from '../http/refusal';
import { dutyOf } from './duty';
import { lapseUnanswered, lockRequest, makeMove } from './moves';
import { hideFromCrew } from './offers';
import { ambulanceRequests, ONE_JOB_A_CREW, type DutyRow, type RequestRow } from './tables';

interface Act {
  crewId: string;
  requestId: string;
  now: Date;
}

/** A crew whose answer was lost presses again, and finds the job already in this status. */
const ALREADY_DONE: Partial<Record<Move, RequestStatus>> = { 'set-off': 'en_route', arrive: 'on_scene' };

async function lockNearby(tx: Database, { crewId, requestId }: Act): Promise<{ request: RequestRow; duty: DutyRow }> {
  const duty = await dutyOf(tx, crewId);
  if (!duty) throw conflict('off_duty', 'Go on duty first.');

  const position = crewPositionOf(duty);
  const request = await lockRequest(tx, eq(ambulanceRequests.id, requestId));
  if (!request || !position || metresBetween(position, request) > NEARBY_M) throw notFound('request');
  return { request, duty };
}

async function accept(tx: Database, act: Act): Promise<void> {
  const { request, duty } = await lockNearby(tx, act);
  if (request.crewId === act.crewId) return;
  if (request.crewId) throw conflict('taken', 'Another crew has taken this request.');

  await makeMove(tx, request, 'accept', act.now);
  // The duty's row names the crew and its last position, so the patient sees the ambulance at once.
  await tx.update(ambulanceRequests).set(duty).where(eq(ambulanceRequests.id, request.id));
}

async function decline(tx: Database, act: Act): Promise<void> {
  await lockNearby(tx, act);
  await hideFromCrew(tx, act.crewId, act.requestId);
}

async function moveOwnJob(tx: Database, move: Move, { crewId, requestId, now }: Act): Promise<void> {
  const job = await lockRequest(tx, eq(ambulanceRequests.id, requestId), eq(ambulanceRequests.crewId, crewId));
  if (!job) throw new Refusal(404, 'not_found', 'This job has ended, or is not yours.');
  if (job.status === ALREADY_DONE[move]) return;

  await makeMove(tx, job, move, now);
  if (move === 'hand-back') await hideFromCrew(tx, crewId, requestId);
}

export async function actAsCrew(db: Database, action: CrewAction, act: Act): Promise<void> {
  await lapseUnanswered(db, act.now);
  try {
    await db.transaction((tx) => {
      if (action === 'accept') return accept(tx, act);
      if (action === 'decline') return decline(tx, act);
      return moveOwnJob(tx, action, act);
    });
  } catch (error) {
    throw violates(error, ONE_JOB_A_CREW) ? conflict('has_job', 'Finish or hand back your job first.') : error;
  }
}
