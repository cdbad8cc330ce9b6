import { MINUTE_MS } from '../time/durations';
import type { AmbulanceRequest } from './request';

export const UNANSWERED_AFTER_MINUTES = 3;
export const LAPSES_AFTER_MINUTES = 30;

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
  if (now.getTime() - Date.parse(createdAt) >= UNANSWERED_AFTER_MINUTES * MINUTE_MS) return 'unanswered';
  return isOnOffer ? null : 'noCrew';
}
