import { pageOf, type Page } from '@halewise/core/contracts/page';
import {
  inboxNotice,
  unreadCount,
  type InboxNotice,
  type ReadMark,
  type UnreadCount,
} from '@halewise/core/inbox/notice';
import { api, byCursor } from './api';

const inboxApi = api.enhanceEndpoints({ addTagTypes: ['Unread'] }).injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<InboxNotice>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/inbox', params: { cursor }, answer: pageOf(inboxNotice) }),
    }),
    unreadCount: build.query<UnreadCount, void>({
      query: () => ({ url: '/inbox/unread', answer: unreadCount }),
      providesTags: ['Unread'],
    }),
    // The list is left as it is, so that what was new stays marked for as long as the person is looking.
    markInboxRead: build.mutation<UnreadCount, ReadMark>({
      query: (data) => ({ method: 'POST', url: '/inbox/read', data, answer: unreadCount }),
      invalidatesTags: ['Unread'],
    }),
  }),
});

export const { useInboxInfiniteQuery, useUnreadCountQuery, useMarkInboxReadMutation } = inboxApi;
