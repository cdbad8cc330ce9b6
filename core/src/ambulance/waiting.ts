import { MINUTE_MS } from '../time/durations';
import type { AmbulanceRequest } from './request';

export const UNANSWERED_AFTER_MINUTES = 3;
export const LAPSES_AFTER_MINUTES = 30;
const UNANSWERED_AFTER_MS = UNANSWERED_AFTER_MINUTES * MINUTE_MS;

export function lapseTime(waitingSince: Date): string {
  return new Date(waitingSince.getTime() + LAPSES_AFTER_MINUTES * MINUTE_MS).toISOString();
}

export type ReasonToPhone = 'handedBack' | 'unanswered' | 'noCrew';

/** Why the patient of a request that has no crew should stop waiting and phone, if they should. */
export function reasonToPhone(
  { wasHandedBack, createdAt, isOnOffer }: AmbulanceRequest,
  now: Date,
): ReasonToPhone | null {
  if (wasHandedBack) return 'handedBack';
  if (now.getTime() - Date.parse(createdAt) >= UNANSWERED_AFTER_MS) return 'unanswered';
  return isOnOffer ? null : 'noCrew';
}

export function isAwaitingArrival({ status }: Pick<AmbulanceRequest, 'status'>): boolean {
  return status === 'requested' || status === 'accepted' || status === 'en_route';
}

/** How long after this answer a patient is told to look again, if the app has heard no more by then. */
export function msUntilNudge({ status, createdAt, asOf }: AmbulanceRequest): number {
  const untilUnanswered = Date.parse(createdAt) + UNANSWERED_AFTER_MS - Date.parse(asOf);
  return status === 'requested' && untilUnanswered > 0 ? untilUnanswered : UNANSWERED_AFTER_MS;
}
