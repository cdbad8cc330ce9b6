import {
  receivedInvitations,
  team,
  type InvitationInput,
  type ReceivedInvitations,
  type Team,
} from '@halewise/core/accounts/team';
import { noContent } from '@halewise/core/contracts/fields';
import { user, type User } from '@halewise/core/users/user';
import { api } from './api';
import { keepUser } from './keep-user';

const teamApi = api.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => ({
    team: build.query<Team, void>({
      query: () => ({ url: '/team', answer: team }),
      providesTags: ['Team'],
    }),
    inviteColleague: build.mutation<void, InvitationInput>({
      query: (data) => ({ method: 'POST', url: '/team/invitations', data, answer: noContent }),
      invalidatesTags: ['Team'],
    }),
    cancelInvitation: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/team/invitations/${id}`, answer: noContent }),
      invalidatesTags: ['Team'],
    }),
    removeColleague: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/team/members/${id}`, answer: noContent }),
      invalidatesTags: ['Team'],
    }),
    receivedInvitations: build.query<ReceivedInvitations, void>({
      query: () => ({ url: '/me/invitations', answer: receivedInvitations }),
    }),
    acceptInvitation: build.mutation<User, string>({
      query: (id) => ({ method: 'POST', url: `/me/invitations/${id}/accept`, data: {}, answer: user }),
      onQueryStarted: keepUser,
    }),
  }),
});

export const {
  useTeamQuery,
  useInviteColleagueMutation,
  useCancelInvitationMutation,
  useRemoveColleagueMutation,
  useReceivedInvitationsQuery,
  useAcceptInvitationMutation,
} = teamApi;
