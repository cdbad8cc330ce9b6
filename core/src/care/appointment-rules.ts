import { HOUR_MS } from '../time/durations';
import type { Appointment, AppointmentStatus } from './appointment';
import type { SlotStatus } from './slot';

export const CANCEL_NOTICE_HOURS = 2;
/** Someone who is running late still needs the address, so a visit stays upcoming for this long after it starts. */
export const RUNNING_LATE_MS = HOUR_MS;

type Visit = Pick<Appointment, 'status' | 'start'>;

/** A patient cancels. The other moves are the staff's, who call a confirmed visit off. */
export type Move = 'confirm' | 'decline' | 'call-off' | 'complete' | 'miss' | 'cancel';

interface MoveRule {
  from: AppointmentStatus[];
  to: AppointmentStatus;
  isInTime?(msUntilStart: number): boolean;
}

const hasStarted = (msUntilStart: number): boolean => msUntilStart <= 0;

export const MOVES: Record<Move, MoveRule> = {
  confirm: { from: ['requested'], to: 'confirmed' },
  decline: { from: ['requested'], to: 'declined' },
  'call-off': { from: ['confirmed'], to: 'cancelled' },
  complete: { from: ['confirmed', 'missed'], to: 'completed', isInTime: hasStarted },
  miss: { from: ['confirmed', 'completed'], to: 'missed', isInTime: hasStarted },
  cancel: { from: ['requested', 'confirmed'], to: 'cancelled', isInTime: (ms) => ms >= CANCEL_NOTICE_HOURS * HOUR_MS },
};

export const SLOT_STATUS_WHEN: Record<AppointmentStatus, SlotStatus> = {
  requested: 'held',
  confirmed: 'booked',
  completed: 'booked',
  missed: 'booked',
  declined: 'open',
  cancelled: 'open',
  lapsed: 'open',
};

const msUntil = (start: string, now: Date): number => Date.parse(start) - now.getTime();

/** A request lapses the moment that its time comes, whether or not that has been stored yet. */
export function statusAt({ status, start }: Visit, now: Date): AppointmentStatus {
  return status === 'requested' && hasStarted(msUntil(start, now)) ? 'lapsed' : status;
}

export function mayMove(move: Move, visit: Visit, now: Date): boolean {
  const { from, isInTime } = MOVES[move];
  return from.includes(statusAt(visit, now)) && (isInTime?.(msUntil(visit.start, now)) ?? true);
}

export function isUpcoming(visit: Visit, now: Date): boolean {
  const status = statusAt(visit, now);
  return status === 'requested' || (status === 'confirmed' && msUntil(visit.start, now) > -RUNNING_LATE_MS);
}
