import { z } from 'zod';
import { id, instant } from '../contracts/fields';
import { point } from '../geo/point';
import { MINUTE_MS } from '../time/durations';
import { emergencyCard } from './emergency-card';
import { jobStatus, type JobStatus } from './status';

export const NEARBY_M = 30_000;
/** A crew whose phone has sent no position for this long is not counted as on duty. */
export const SILENT_AFTER_MS = 2 * MINUTE_MS;

export const crewAction = z.enum(['accept', 'decline', 'set-off', 'arrive', 'finish', 'hand-back']);
export type CrewAction = z.infer<typeof crewAction>;

export const NEXT_STEP: Record<JobStatus, CrewAction> = { accepted: 'set-off', en_route: 'arrive', on_scene: 'finish' };

export const dutyInput = z.object({ isOnDuty: z.boolean() });

export const position = point.extend({ at: instant });
export type Position = z.infer<typeof position>;

export const positionInput = position.partial({ at: true });
export type PositionInput = z.infer<typeof positionInput>;

/** All that a crew sees of a request before accepting it. */
export const offer = point.extend({ id, note: z.string(), createdAt: instant, metres: z.number() });
export type Offer = z.infer<typeof offer>;

export const crewJob = point.extend({
  id,
  status: jobStatus,
  note: z.string(),
  patientName: z.string().nullable(),
  callBackNumber: z.string().nullable(),
  card: emergencyCard.nullable(),
});
export type CrewJob = z.infer<typeof crewJob>;

export const jobOutcome = z.enum(['done', 'handed_back', 'cancelled', 'closed']);
export type JobOutcome = z.infer<typeof jobOutcome>;

export const pastJob = z.object({
  id,
  outcome: jobOutcome,
  acceptedAt: instant,
  arrivedAt: instant.nullable(),
  endedAt: instant,
});
export type PastJob = z.infer<typeof pastJob>;

/** Everything on a crew's screen. */
export const dispatchBoard = z.object({
  unitName: z.string(),
  isOnDuty: z.boolean(),
  /** The crew's own last position, as the server has it. */
  position: position.nullable(),
  offers: z.array(offer),
  job: crewJob.nullable(),
  /** The last job, if the patient or a moderator has just ended it. */
  calledOff: pastJob.nullable(),
  asOf: instant,
});
export type DispatchBoard = z.infer<typeof dispatchBoard>;

export function sharesPosition({ isOnDuty, job }: DispatchBoard): boolean {
  return isOnDuty || job !== null;
}
