import {
  review,
  reviewSummary,
  type Review,
  type ReviewInput,
  type ReviewSummary,
  type ReviewTarget,
} from '@halewise/core/care/review';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { byCursor } from './api';
import { careTagged } from './care';

const REVIEWS_A_PAGE = 30;
const reviewPage = pageOf(review);
const urlOf = ({ targetType, targetId }: ReviewTarget): string => `/reviews/${targetType}/${targetId}`;

const reviewsApi = careTagged.injectEndpoints({
  endpoints: (build) => ({
    reviews: build.infiniteQuery<Page<Review>, ReviewTarget, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: urlOf(queryArg),
        params: { cursor, limit: REVIEWS_A_PAGE },
        answer: reviewPage,
      }),
      providesTags: ['Reviews'],
    }),
    reviewSummary: build.query<ReviewSummary, ReviewTarget>({
      query: (target) => ({ url: `${urlOf(target)}/summary`, answer: reviewSummary }),
      providesTags: ['Reviews'],
    }),
    writeReview: build.mutation<ReviewSummary, { target: ReviewTarget; data: ReviewInput }>({
      query: ({ target, data }) => ({ method: 'PUT', url: urlOf(target), data, answer: reviewSummary }),
      invalidatesTags: ['Reviews', 'Listings'],
    }),
    deleteReview: build.mutation<ReviewSummary, ReviewTarget>({
      query: (target) => ({ method: 'DELETE', url: urlOf(target), answer: reviewSummary }),
      invalidatesTags: ['Reviews', 'Listings'],
    }),
  }),
});

export const { useReviewsInfiniteQuery, useReviewSummaryQuery, useWriteReviewMutation, useDeleteReviewMutation } =
  reviewsApi;
