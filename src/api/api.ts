import type { Page } from '@halewise/core/contracts/page';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { ApiError, type ApiProblem } from './api-error';
import type { ApiRequest, Http } from './http';

/** The only answers that stay on the phone, to be read offline. The profile and the emergency number have slices. */
export type KeptAnswer = 'records' | `drug/${string}`;

export interface Query extends ApiRequest {
  keepAs?: KeptAnswer;
  /** Takes the place of the one request, for an answer that is gathered from several. */
  gather?(http: Http, request: ApiRequest): Promise<unknown>;
}

/** What the store hands to every query. */
export interface QueryTools {
  http: Http;
  keptAnswers: { read(name: KeptAnswer): Promise<unknown>; write(name: KeptAnswer, answer: unknown): Promise<void> };
}

const baseQuery: BaseQueryFn<Query, unknown, ApiProblem, object, { isKept: boolean }> = async (
  { keepAs, gather = (http, request) => http.request(request), ...request },
  { extra, signal, dispatch },
) => {
  const { http, keptAnswers } = extra as QueryTools;
  try {
    const data = await gather(http, { signal, ...request });
    if (keepAs) await keptAnswers.write(keepAs, data);
    // RTK Query takes an undefined answer for a mistake.
    return { data: data ?? null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The account has been suspended or removed since it was last read.
    if (error.code === 'inactive') dispatch(api.util.invalidateTags(['Me']));
    const kept = keepAs && !error.isRefusal ? request.answer.safeParse(await keptAnswers.read(keepAs)) : null;
    if (kept?.success) return { data: kept.data, meta: { isKept: true } };
    return { error: { status: error.status, code: error.code, message: error.message, fields: error.fields } };
  }
};

/** Each resource adds its endpoints and tags in a module of its own beside this one. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Me'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of any list that the server pages. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
