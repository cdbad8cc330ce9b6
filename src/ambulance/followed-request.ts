import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { isAwaitingArrival } from '@halewise/core/ambulance/waiting';
import { id as requestId } from '@halewise/core/contracts/fields';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { ambulanceApi, useAmbulanceRequestQuery, useOpenAmbulanceRequestQuery } from '@/src/api/ambulance';
import { useKeepAwake } from '@/src/device/use-keep-awake';
import { useLocalValue, useServices } from '@/src/store/hooks';
import { defineLocalValue, localValueSet } from '@/src/store/local-values';
import type { TimedQuery } from './use-server-now';

/** Kept until the person has learnt how the request ended, so that neither a restart nor a lost signal hides it. */
export const followedRequest = defineLocalValue('followedAmbulanceRequest', requestId.nullable(), null);

/** Also finds a request that was made on another phone, or whose answer never arrived. */
export function useFollowedRequestId(): string | null {
  const [followedId, follow] = useLocalValue(followedRequest);
  const { data, error, isFetching } = useOpenAmbulanceRequestQuery();
  const openId = error || isFetching ? null : data?.id;

  useEffect(() => {
    if (openId) follow(openId);
  }, [openId, follow]);
  return followedId;
}

export function useStopFollowing(): () => void {
  const { store } = useServices();
  return useCallback(() => {
    store.dispatch(ambulanceApi.util.invalidateTags(['OpenAmbulance']));
    store.dispatch(localValueSet(followedRequest, null));
  }, [store]);
}

/** Asks after a request every 5 s until it has ended. A locked phone would stop asking, so the screen is kept on. */
export function usePolledRequest(id: string | null): TimedQuery<AmbulanceRequest> {
  const known = ambulanceApi.endpoints.ambulanceRequest.useQueryState(id ?? skipToken).currentData;
  useKeepAwake(known !== undefined && isAwaitingArrival(known));
  return useAmbulanceRequestQuery(id ?? skipToken, { pollingInterval: known?.ending ? 0 : UPDATE_EVERY_MS });
}
