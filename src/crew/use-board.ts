import type { DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import type { TimedQuery } from '@/src/ambulance/use-server-now';
import { useDispatchBoardQuery } from '@/src/api/dispatch';

/** Each position that is sent brings the news with it. The slower poll covers a phone that has no fix. */
export function useBoard(): TimedQuery<DispatchBoard> {
  return useDispatchBoardQuery(undefined, { pollingInterval: 2 * UPDATE_EVERY_MS, skipPollingIfUnfocused: true });
}
