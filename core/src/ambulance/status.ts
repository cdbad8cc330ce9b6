import { z } from 'zod';

export const requestStatus = z.enum(['requested', 'accepted', 'en_route', 'on_scene', 'done', 'cancelled']);
export type RequestStatus = z.infer<typeof requestStatus>;

/** The statuses in which a crew holds the request. */
export const jobStatus = requestStatus.extract(['accepted', 'en_route', 'on_scene']);
export type JobStatus = z.infer<typeof jobStatus>;

export const OPEN_STATUSES: RequestStatus[] = ['requested', ...jobStatus.options];

/** Why a request is over: the crew finished, the patient cancelled, nobody took it, or a moderator closed it. */
export const ending = z.enum(['done', 'cancelled', 'lapsed', 'closed']);
export type Ending = z.infer<typeof ending>;

export type Move = 'accept' | 'set-off' | 'arrive' | 'finish' | 'hand-back' | 'cancel' | 'close';

/** For each move, the statuses that it may start from and where it leads from each. */
const MOVES: Record<Move, Partial<Record<RequestStatus, RequestStatus>>> = {
  accept: { requested: 'accepted' },
  'set-off': { accepted: 'en_route' },
  arrive: { en_route: 'on_scene' },
  finish: { on_scene: 'done' },
  'hand-back': { accepted: 'requested', en_route: 'requested' },
  cancel: { requested: 'cancelled', accepted: 'cancelled', en_route: 'cancelled' },
  close: { accepted: 'cancelled', en_route: 'cancelled', on_scene: 'done' },
};

/** Null when the move is forbidden. */
export function statusAfter(move: Move, status: RequestStatus): RequestStatus | null {
  return MOVES[move][status] ?? null;
}

export function isAllowed(move: Move, status: RequestStatus): boolean {
  return statusAfter(move, status) !== null;
}
