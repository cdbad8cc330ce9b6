import { pageOf, type Page } from '@halewise/core/contracts/page';
import { logLine, type LogLine } from '@halewise/core/moderation/log-line';
import { api, byCursor } from './api';

const moderatorLogApi = api.injectEndpoints({
  endpoints: (build) => ({
    moderatorLog: build.infiniteQuery<Page<LogLine>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/moderator-log', params: { cursor }, answer: pageOf(logLine) }),
    }),
  }),
});

export const { useModeratorLogInfiniteQuery } = moderatorLogApi;
