import { metresBetween, type Point } from '../geo/point';
import { SECOND_MS } from '../time/durations';
import type { Position } from './dispatch';
import type { AmbulanceRequest } from './request';

export const UPDATE_EVERY_MS = 5 * SECOND_MS;
// A healthy position is up to two updates old when it is shown: one on the crew's side and one on the patient's.
const STALE_AFTER_MS = 30 * SECOND_MS;

// There are no directions, so a drive is guessed from the straight line: streets add to it, at a town's 30 km/h.
const DETOUR = 1.4;
const METRES_A_MINUTE = 500;

/** What the server's clock showed at a moment on the phone's, so that a phone set wrong still gets ages right. */
export function serverTime(onPhone: Date, answer: { asOf: string; receivedAtMs: number }): Date {
  return new Date(Date.parse(answer.asOf) + onPhone.getTime() - answer.receivedAtMs);
}

export function crewPositionOf(request: Pick<AmbulanceRequest, 'crewLat' | 'crewLng' | 'crewAt'>): Position | null {
  const { crewLat: lat, crewLng: lng, crewAt: at } = request;
  return lat === null || lng === null || at === null ? null : { lat, lng, at };
}

export function isStale({ at }: Position, now: Date): boolean {
  return now.getTime() - Date.parse(at) > STALE_AFTER_MS;
}

export interface Drive {
  /** In a straight line. */
  metres: number;
  minutes: number;
}

export function roughDrive(from: Point, to: Point): Drive {
  const metres = metresBetween(from, to);
  return { metres, minutes: Math.max(1, Math.ceil((metres * DETOUR) / METRES_A_MINUTE)) };
}
