import { MAX_PAGE_SIZE, pageOf, type Page } from '@halewise/core/contracts/page';
import {
  foundPatient,
  recordAccess,
  type FoundPatient,
  type LookUpInput,
  type RecordAccess,
} from '@halewise/core/records/look-up';
import {
  hospitalRecord,
  type HospitalRecord,
  type RecordInput,
  type RecordsQuery,
} from '@halewise/core/records/record';
import { user, type User } from '@halewise/core/users/user';
import { api, byCursor } from './api';
import type { ApiRequest, Http } from './http';
import { keepUser } from './keep-user';

const recordsPage = pageOf(hospitalRecord);

export interface MyRecords {
  items: HospitalRecord[];
  /** The server could not be asked, so a record may since have come or been withdrawn. */
  isSavedCopy: boolean;
}

async function everyPageAsOne(http: Http, request: ApiRequest, cursor = ''): Promise<Page<HospitalRecord>> {
  const page = await http.request({ ...request, params: { cursor, limit: MAX_PAGE_SIZE }, answer: recordsPage });
  if (!page.nextCursor) return page;
  const rest = await everyPageAsOne(http, request, page.nextCursor);
  return { items: [...page.items, ...rest.items], nextCursor: null };
}

const recordsApi = api.enhanceEndpoints({ addTagTypes: ['Records', 'Unread'] }).injectEndpoints({
  endpoints: (build) => ({
    myRecords: build.query<MyRecords, void>({
      query: () => ({ url: '/records', answer: recordsPage, gather: everyPageAsOne, keepAs: 'records' }),
      transformResponse: ({ items }: Page<HospitalRecord>, meta) => ({ items, isSavedCopy: meta?.isKept ?? false }),
      providesTags: ['Records'],
    }),
    markRecordSeen: build.mutation<HospitalRecord, string>({
      query: (id) => ({ method: 'POST', url: `/records/${id}/seen`, data: {}, answer: hospitalRecord }),
      invalidatesTags: (seen) => (seen ? ['Records', 'Unread'] : []),
    }),
    lookUps: build.infiniteQuery<Page<RecordAccess>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/me/look-ups', params: { cursor }, answer: pageOf(recordAccess) }),
    }),
    renewPatientCode: build.mutation<User, void>({
      query: () => ({ method: 'POST', url: '/me/patient-code', data: {}, answer: user }),
      onQueryStarted: keepUser,
    }),

    publishedRecords: build.infiniteQuery<Page<HospitalRecord>, Pick<RecordsQuery, 'type' | 'q'>, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/records',
        params: { ...queryArg, cursor },
        answer: recordsPage,
      }),
      providesTags: ['Records'],
    }),
    publishedRecord: build.query<HospitalRecord, string>({
      query: (id) => ({ url: `/records/${encodeURIComponent(id)}`, answer: hospitalRecord }),
      providesTags: ['Records'],
    }),
    lookUpPatient: build.mutation<FoundPatient, LookUpInput>({
      query: (data) => ({ method: 'POST', url: '/look-ups', data, answer: foundPatient }),
    }),
    publishRecord: build.mutation<HospitalRecord, RecordInput>({
      query: (data) => ({ method: 'POST', url: '/records', data, answer: hospitalRecord }),
      invalidatesTags: ['Records'],
    }),
    markPaid: build.mutation<HospitalRecord, { id: string; paid: boolean }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/records/${id}`, data, answer: hospitalRecord }),
      invalidatesTags: ['Records'],
    }),
    withdrawRecord: build.mutation<HospitalRecord, { id: string; reason: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/records/${id}/withdraw`, data, answer: hospitalRecord }),
      invalidatesTags: ['Records'],
    }),
  }),
});

export const {
  useMyRecordsQuery,
  useMarkRecordSeenMutation,
  useLookUpsInfiniteQuery,
  useRenewPatientCodeMutation,
  usePublishedRecordsInfiniteQuery,
  usePublishedRecordQuery,
  useLookUpPatientMutation,
  usePublishRecordMutation,
  useMarkPaidMutation,
  useWithdrawRecordMutation,
} = recordsApi;
