import { isAwaitingArrival, msUntilNudge } from '@halewise/core/ambulance/waiting';
import { selectAmbulanceRequest } from '@/src/api/ambulance';
import { copy } from '@/src/i18n/copy';
import type { WantedNotice } from '@/src/notifications/plan';
import { selectLocalValue } from '@/src/store/local-values';
import type { AppState } from '@/src/store/store';
import { followedRequest } from './followed-request';

const words = copy.ambulance.nudge;

/** Behind other apps we hear nothing from a crew. So as the app leaves the front, it sets a notice that says so. */
export function nudgesFor(state: AppState): WantedNotice[] {
  const id = selectLocalValue(state, followedRequest);
  if (!id || state.api.config.focused) return [];
  const { data: request, fulfilledTimeStamp: heardAtMs } = selectAmbulanceRequest(id)(state);
  if (!request || !heardAtMs || !isAwaitingArrival(request)) return [];

  const wording = { title: words.title, body: words.body(state.session.emergencyNumber) };
  return [
    {
      ...wording,
      id: `ambulance/${id}`,
      url: `/ambulance/${id}`,
      trigger: { type: 'once', at: new Date(heardAtMs + msUntilNudge(request)).toISOString() },
      priority: 'reminder',
      discreet: wording,
    },
  ];
}
