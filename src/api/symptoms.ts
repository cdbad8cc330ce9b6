import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import {
  followUp,
  symptomCheck,
  type CheckInput,
  type FollowUp,
  type SymptomCheck,
} from '@halewise/core/symptoms/check';
import { symptom, type Symptom, type SymptomQuery } from '@halewise/core/symptoms/symptom';
import { api, byCursor } from './api';

const CHECKS_A_PAGE = 20;
const symptomPage = pageOf(symptom);
const checkPage = pageOf(symptomCheck);

const symptomsApi = api.enhanceEndpoints({ addTagTypes: ['SymptomChecks'] }).injectEndpoints({
  endpoints: (build) => ({
    symptoms: build.query<Page<Symptom>, SymptomQuery>({
      query: (params) => ({ url: '/symptoms', params, answer: symptomPage }),
    }),
    followUp: build.query<FollowUp, CheckInput>({
      query: (data) => ({ method: 'POST', url: '/symptom-checks/follow-up', data, answer: followUp }),
    }),
    runCheck: build.mutation<SymptomCheck, CheckInput>({
      query: (data) => ({ method: 'POST', url: '/symptom-checks', data, answer: symptomCheck }),
      invalidatesTags: ['SymptomChecks'],
    }),
    pastChecks: build.infiniteQuery<Page<SymptomCheck>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/symptom-checks',
        params: { cursor, limit: CHECKS_A_PAGE },
        answer: checkPage,
      }),
      providesTags: ['SymptomChecks'],
    }),
    pastCheck: build.query<SymptomCheck, string>({
      query: (id) => ({ url: `/symptom-checks/${encodeURIComponent(id)}`, answer: symptomCheck }),
    }),
    deleteCheck: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/symptom-checks/${id}`, answer: noContent }),
      invalidatesTags: ['SymptomChecks'],
    }),
  }),
});

export const {
  useSymptomsQuery,
  useFollowUpQuery,
  useRunCheckMutation,
  usePastChecksInfiniteQuery,
  usePastCheckQuery,
  useDeleteCheckMutation,
} = symptomsApi;
