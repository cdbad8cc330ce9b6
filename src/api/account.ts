import { noContent } from '@halewise/core/contracts/fields';
import { serviceInfo, type ServiceInfo } from '@halewise/core/service/service-info';
import { signedIn, type CodeAnswer, type CodeRequest, type SignedIn } from '@halewise/core/users/sign-in';
import { user, type ProfileInput, type User } from '@halewise/core/users/user';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serviceInfo: build.query<ServiceInfo, void>({
      query: () => ({ url: '/service', answer: serviceInfo }),
    }),
    requestCode: build.mutation<void, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/request-code', data, answer: noContent }),
    }),
    verifyCode: build.mutation<SignedIn, CodeAnswer>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data, answer: signedIn }),
    }),
    me: build.query<User, void>({
      query: () => ({ url: '/me', answer: user }),
      providesTags: ['Me'],
    }),
    updateProfile: build.mutation<User, Partial<ProfileInput>>({
      query: (data) => ({ method: 'PATCH', url: '/me', data, answer: user }),
    }),
  }),
});

export const {
  useServiceInfoQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useMeQuery,
  useUpdateProfileMutation,
} = accountApi;
