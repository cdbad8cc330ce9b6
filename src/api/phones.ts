import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { signedInPhone, type SignedInPhone } from '@halewise/core/privacy/signed-in-phone';
import { api } from './api';

const phonesApi = api.enhanceEndpoints({ addTagTypes: ['Phones'] }).injectEndpoints({
  endpoints: (build) => ({
    phones: build.query<Page<SignedInPhone>, void>({
      query: () => ({ url: '/me/phones', answer: pageOf(signedInPhone) }),
      providesTags: ['Phones'],
    }),
    signOutPhone: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/me/phones/${id}`, answer: noContent }),
      invalidatesTags: ['Phones'],
    }),
  }),
});

export const { usePhonesQuery, useSignOutPhoneMutation } = phonesApi;
