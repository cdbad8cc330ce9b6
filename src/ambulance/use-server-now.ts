import { serverTime } from '@halewise/core/ambulance/tracking';
import { SECOND_MS } from '@halewise/core/time/durations';
import { useNow } from '@/src/device/use-now';
import type { QueryState } from '@/src/ui/QueryView';

export interface TimedQuery<Answer> extends QueryState<Answer> {
  fulfilledTimeStamp?: number;
}

/** The server's clock, ticking on each second from its last answer. */
export function useServerNow({ currentData, fulfilledTimeStamp: receivedAtMs }: TimedQuery<{ asOf: string }>): Date {
  const now = useNow(SECOND_MS);
  return currentData && receivedAtMs ? serverTime(now, { asOf: currentData.asOf, receivedAtMs }) : now;
}
