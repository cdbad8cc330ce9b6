import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import type { ReportInput } from '@halewise/core/moderation/report';
import {
  reportedItem,
  type ReportedItem,
  type ReportedStatus,
  type RulingInput,
} from '@halewise/core/moderation/reported-item';
import { api, byCursor } from './api';

const reportsApi = api.enhanceEndpoints({ addTagTypes: ['ReportedItems'] }).injectEndpoints({
  endpoints: (build) => ({
    fileReport: build.mutation<void, ReportInput>({
      query: (data) => ({ method: 'POST', url: '/reports', data, answer: noContent }),
    }),
    reportedItems: build.infiniteQuery<Page<ReportedItem>, ReportedStatus, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: status, pageParam: cursor }) => ({
        url: '/reported-items',
        params: { status, cursor },
        answer: pageOf(reportedItem),
      }),
      providesTags: ['ReportedItems'],
    }),
    ruleOnItem: build.mutation<void, RulingInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/reported-items/${id}/ruling`, data, answer: noContent }),
      invalidatesTags: ['ReportedItems'],
    }),
  }),
});

export const { useFileReportMutation, useReportedItemsInfiniteQuery, useRuleOnItemMutation } = reportsApi;
