import {
  dispatchBoard,
  pastJob,
  type CrewAction,
  type DispatchBoard,
  type PastJob,
} from '@halewise/core/ambulance/dispatch';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { api, byCursor } from './api';

export const dispatchApi = api.injectEndpoints({
  endpoints: (build) => ({
    dispatchBoard: build.query<DispatchBoard, void>({
      query: () => ({ url: '/dispatch', answer: dispatchBoard }),
    }),
    pastJobs: build.infiniteQuery<Page<PastJob>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/dispatch/past-jobs', params: { cursor }, answer: pageOf(pastJob) }),
    }),
  }),
});

/** Each of a crew's acts is answered with the new board. A refusal means that the one on screen is out of date. */
async function showNewBoard(
  _sent: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: ThunkDispatch<unknown, unknown, UnknownAction>; queryFulfilled: Promise<{ data: DispatchBoard }> },
): Promise<void> {
  try {
    const { data: value } = await queryFulfilled;
    dispatch(dispatchApi.util.upsertQueryEntries([{ endpointName: 'dispatchBoard', arg: undefined, value }]));
  } catch {
    void dispatch(dispatchApi.util.prefetch('dispatchBoard', undefined, { force: true }));
  }
}

const crewActsApi = dispatchApi.injectEndpoints({
  endpoints: (build) => ({
    setDuty: build.mutation<DispatchBoard, boolean>({
      query: (isOnDuty) => ({ method: 'PUT', url: '/dispatch/duty', data: { isOnDuty }, answer: dispatchBoard }),
      onQueryStarted: showNewBoard,
    }),
    crewAction: build.mutation<DispatchBoard, { id: string; action: CrewAction }>({
      query: ({ id, action }) => ({
        method: 'POST',
        url: `/ambulance/${id}/${action}`,
        data: {},
        answer: dispatchBoard,
      }),
      onQueryStarted: showNewBoard,
    }),
  }),
});

export const { useDispatchBoardQuery, usePastJobsInfiniteQuery, useSetDutyMutation, useCrewActionMutation } =
  crewActsApi;
