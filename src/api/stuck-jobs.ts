import { stuckJob, type StuckJob } from '@halewise/core/ambulance/stuck-job';
import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { api, byCursor } from './api';

const stuckJobsApi = api.enhanceEndpoints({ addTagTypes: ['StuckJobs'] }).injectEndpoints({
  endpoints: (build) => ({
    stuckJobs: build.infiniteQuery<Page<StuckJob>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/stuck-jobs', params: { cursor }, answer: pageOf(stuckJob) }),
      providesTags: ['StuckJobs'],
    }),
    closeStuckJob: build.mutation<void, { id: string; reason: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/stuck-jobs/${id}/close`, data, answer: noContent }),
      invalidatesTags: ['StuckJobs'],
    }),
  }),
});

export const { useStuckJobsInfiniteQuery, useCloseStuckJobMutation } = stuckJobsApi;
