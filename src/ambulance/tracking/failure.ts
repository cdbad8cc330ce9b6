import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { problemOf } from '@/src/ui/problem';
import type { QueryState } from '@/src/ui/QueryView';

/** A request is `missing` when the server was restored from a backup made before it. */
export type Failure = 'lapsed' | 'closed' | 'missing';

/** How a request ended, if that left the patient waiting for nobody. */
export function failureOf({ currentData: request, error }: QueryState<AmbulanceRequest>): Failure | null {
  if (problemOf(error).code === 'not_found') return 'missing';
  if (request?.status !== 'cancelled') return null;
  return request.ending === 'lapsed' || request.ending === 'closed' ? request.ending : null;
}
