import type { AmbulanceRequest } from '@halewise/core/ambulance/request';

/** How a request ended, if that left the patient waiting for nobody. */
export function failureOf({ status, ending }: AmbulanceRequest): 'lapsed' | 'closed' | null {
  return status === 'cancelled' && (ending === 'lapsed' || ending === 'closed') ? ending : null;
}
