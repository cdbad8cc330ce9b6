import { pageOf, type Page } from '@halewise/core/contracts/page';
import { allergen, type Allergen } from '@halewise/core/drugs/allergen';
import {
  drugMatch,
  drugPage,
  fullLabel,
  type DrugMatch,
  type DrugPage,
  type FullLabel,
} from '@halewise/core/drugs/drug';
import { checkResult, type CheckResult } from '@halewise/core/drugs/interaction';
import type { Category } from '@halewise/core/drugs/medicine';
import { review, type Review, type ReviewInput } from '@halewise/core/drugs/review';
import { api, byCursor } from './api';

const BROWSED_AT_A_TIME = 60;

const matchPage = pageOf(drugMatch);
const allergenPage = pageOf(allergen);

export const drugPath = (id: string): string => `/drugs/${encodeURIComponent(id)}`;

export const drugsApi = api.enhanceEndpoints({ addTagTypes: ['DrugText'] }).injectEndpoints({
  endpoints: (build) => ({
    drugMatches: build.query<Page<DrugMatch>, string>({
      query: (q) => ({ url: '/drugs', params: { q }, answer: matchPage }),
    }),
    drugsIn: build.infiniteQuery<Page<DrugMatch>, Category, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: category, pageParam: cursor }) => ({
        url: '/drugs',
        params: { category, cursor, limit: BROWSED_AT_A_TIME },
        answer: matchPage,
      }),
    }),
    drug: build.query<DrugPage, { id: string; isOwn?: boolean }>({
      query: ({ id, isOwn }) => ({ url: drugPath(id), answer: drugPage, keepAs: isOwn ? `drug/${id}` : undefined }),
      providesTags: ['DrugText'],
    }),
    fullLabel: build.query<FullLabel, string>({
      query: (id) => ({ url: `${drugPath(id)}/label`, answer: fullLabel }),
    }),
    interactionCheck: build.query<CheckResult, string[]>({
      query: (drugIds) => ({ method: 'POST', url: '/interactions/check', data: { drugIds }, answer: checkResult }),
    }),
    medicineReview: build.query<Review, ReviewInput>({
      query: (data) => ({ method: 'POST', url: '/medicine-reviews', data, answer: review }),
    }),
    allergens: build.query<Page<Allergen>, string>({
      query: (q) => ({ url: '/allergens', params: { q }, answer: allergenPage }),
    }),
  }),
});

export const {
  useDrugMatchesQuery,
  useDrugsInInfiniteQuery,
  useDrugQuery,
  useFullLabelQuery,
  useInteractionCheckQuery,
  useMedicineReviewQuery,
  useAllergensQuery,
} = drugsApi;
