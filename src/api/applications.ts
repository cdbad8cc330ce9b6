import {
  application,
  ownApplication,
  type Application,
  type ApplicationsQuery,
  type CrewApplication,
  type FacilityApplication,
  type OwnApplication,
} from '@halewise/core/accounts/application';
import type { DecisionInput } from '@halewise/core/accounts/decision';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { user, type User } from '@halewise/core/users/user';
import { api, byCursor } from './api';
import { keepUser } from './keep-user';

const applicationsApi = api.enhanceEndpoints({ addTagTypes: ['Applications'] }).injectEndpoints({
  endpoints: (build) => ({
    applyForFacility: build.mutation<User, FacilityApplication>({
      query: (data) => ({ method: 'POST', url: '/applications/facility', data, answer: user }),
      onQueryStarted: keepUser,
      invalidatesTags: ['Applications'],
    }),
    applyAsCrew: build.mutation<User, CrewApplication>({
      query: (data) => ({ method: 'POST', url: '/applications/crew', data, answer: user }),
      onQueryStarted: keepUser,
      invalidatesTags: ['Applications'],
    }),
    ownApplication: build.query<OwnApplication, void>({
      query: () => ({ url: '/me/application', answer: ownApplication }),
      providesTags: ['Applications'],
    }),

    applications: build.infiniteQuery<Page<Application>, Pick<ApplicationsQuery, 'status' | 'q'>, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/applications',
        params: { ...queryArg, cursor },
        answer: pageOf(application),
      }),
      providesTags: ['Applications'],
    }),
    application: build.query<Application, string>({
      query: (id) => ({ url: `/applications/${encodeURIComponent(id)}`, answer: application }),
      providesTags: ['Applications'],
    }),
    decideApplication: build.mutation<Application, DecisionInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/applications/${id}/decision`, data, answer: application }),
      invalidatesTags: ['Applications'],
    }),
  }),
});

export const {
  useApplyForFacilityMutation,
  useApplyAsCrewMutation,
  useOwnApplicationQuery,
  useApplicationsInfiniteQuery,
  useApplicationQuery,
  useDecideApplicationMutation,
} = applicationsApi;
