import { review, type Review } from '@halewise/core/care/review';
import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import type { Point } from '@halewise/core/geo/point';
import type { ToiletSearch } from '@halewise/core/toilets/search';
import {
  toilet,
  toiletDetail,
  type Toilet,
  type ToiletDetail,
  type ToiletInput,
  type ToiletRatingInput,
} from '@halewise/core/toilets/toilet';
import { api, byCursor } from './api';

const COMMENTS_A_PAGE = 30;
const toiletPage = pageOf(toilet);
const commentPage = pageOf(review);
const urlOf = (id: string): string => `/toilets/${encodeURIComponent(id)}`;

const toiletsApi = api.enhanceEndpoints({ addTagTypes: ['Toilets'] }).injectEndpoints({
  endpoints: (build) => ({
    nearestToilets: build.query<Page<Toilet>, Point & Partial<ToiletSearch>>({
      query: (params) => ({ url: '/toilets', params, answer: toiletPage }),
      providesTags: ['Toilets'],
    }),
    toilet: build.query<ToiletDetail, string>({
      query: (id) => ({ url: urlOf(id), answer: toiletDetail }),
      providesTags: ['Toilets'],
    }),
    toiletComments: build.infiniteQuery<Page<Review>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `${urlOf(id)}/comments`,
        params: { cursor, limit: COMMENTS_A_PAGE },
        answer: commentPage,
      }),
      providesTags: ['Toilets'],
    }),

    addToilet: build.mutation<ToiletDetail, ToiletInput>({
      query: (data) => ({ method: 'POST', url: '/toilets', data, answer: toiletDetail }),
      invalidatesTags: ['Toilets'],
    }),
    correctToilet: build.mutation<ToiletDetail, ToiletInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: urlOf(id), data, answer: toiletDetail }),
      invalidatesTags: ['Toilets'],
    }),
    deleteToilet: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: urlOf(id), answer: noContent }),
      invalidatesTags: ['Toilets'],
    }),
    rateToilet: build.mutation<ToiletDetail, ToiletRatingInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `${urlOf(id)}/rating`, data, answer: toiletDetail }),
      invalidatesTags: ['Toilets'],
    }),
    withdrawToiletRating: build.mutation<ToiletDetail, string>({
      query: (id) => ({ method: 'DELETE', url: `${urlOf(id)}/rating`, answer: toiletDetail }),
      invalidatesTags: ['Toilets'],
    }),
  }),
});

export const {
  useNearestToiletsQuery,
  useLazyNearestToiletsQuery,
  useToiletQuery,
  useToiletCommentsInfiniteQuery,
  useAddToiletMutation,
  useCorrectToiletMutation,
  useDeleteToiletMutation,
  useRateToiletMutation,
  useWithdrawToiletRatingMutation,
} = toiletsApi;
