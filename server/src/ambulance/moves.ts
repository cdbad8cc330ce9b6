import type { JobOutcome } from '@halewise/core/ambulance/dispatch';
import { statusAfter, type Move, type RequestStatus } from '@halewise/core/ambulance/status';
import { lapseTime } from '@halewise/core/ambulance/waiting';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { conflict } from '../http/refusal';
import { ambulanceRequests, crewDuties, crewPastJobs, type RequestRow } from './tables';

const NO_CREW = { crewId: null, acceptedAt: null, arrivedAt: null, crewLat: null, crewLng: null, crewAt: null };
/** What was shared for the sake of the job is erased with its end. */
const CLOSED = { ...NO_CREW, card: null, callBackNumber: null };

const WHY_NOT: Record<RequestStatus, string> = {
  requested: 'No crew has accepted this request.',
  accepted: 'A crew has accepted this request and has not set off yet.',
  en_route: 'A crew is already on its way.',
  on_scene: 'The crew is already on scene.',
  done: 'This request is finished.',
  cancelled: 'This request has been cancelled.',
};

const OUTCOMES: Partial<Record<Move, JobOutcome>> = {
  finish: 'done',
  'hand-back': 'handed_back',
  cancel: 'cancelled',
  close: 'closed',
};

const effectsAt = (now: Date): Record<Move, Partial<RequestRow>> => ({
  accept: { acceptedAt: now.toISOString() },
  'set-off': {},
  arrive: { arrivedAt: now.toISOString() },
  finish: { ...CLOSED, ending: 'done' },
  'hand-back': { ...NO_CREW, wasHandedBack: true, lapsesAt: lapseTime(now) },
  cancel: { ...CLOSED, ending: 'cancelled' },
  close: { ...CLOSED, ending: 'closed' },
});

/** Whoever comes second waits here, and then sees what the first has done. */
export async function lockRequest(tx: Database, ...conditions: SQL[]): Promise<RequestRow | undefined> {
  const [request] = await tx
    .select()
    .from(ambulanceRequests)
    .where(and(...conditions))
    .for('update');
  return request;
}

async function releaseCrew(tx: Database, job: RequestRow, outcome: JobOutcome, endedAt: string): Promise<void> {
  const { crewId, acceptedAt, arrivedAt, crewLat, crewLng, crewAt } = job;
  if (!crewId || !acceptedAt) return;

  await tx.insert(crewPastJobs).values({ crewId, outcome, acceptedAt, arrivedAt, endedAt });
  await tx.update(crewDuties).set({ crewLat, crewLng, crewAt }).where(eq(crewDuties.crewId, crewId));
}

/** Changes the status of a request that the transaction has locked, or refuses. */
export async function makeMove(tx: Database, request: RequestRow, move: Move, now: Date): Promise<void> {
  const status = statusAfter(move, request.status);
  if (!status) throw conflict('wrong_status', WHY_NOT[request.status]);

  const at = now.toISOString();
  await tx
    .update(ambulanceRequests)
    .set({ ...effectsAt(now)[move], status, updatedAt: at })
    .where(eq(ambulanceRequests.id, request.id));

  const outcome = OUTCOMES[move];
  if (outcome) await releaseCrew(tx, request, outcome, at);
}

export async function lapseUnanswered(db: Database, now: Date): Promise<void> {
  const at = now.toISOString();
  await db
    .update(ambulanceRequests)
    .set({ ...CLOSED, status: 'cancelled', ending: 'lapsed', updatedAt: at })
    .where(and(eq(ambulanceRequests.status, 'requested'), lte(ambulanceRequests.lapsesAt, at)));
}
