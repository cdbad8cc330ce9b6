import { noContent } from '@halewise/core/contracts/fields';
import type { DeletionInput } from '@halewise/core/privacy/deletion';
import { api } from './api';

const deletionApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestDeletionCode: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/me/deletion/code', data: {}, answer: noContent }),
    }),
    deleteAccount: build.mutation<void, DeletionInput>({
      query: (data) => ({ method: 'POST', url: '/me/deletion', data, answer: noContent }),
    }),
  }),
});

export const { useRequestDeletionCodeMutation, useDeleteAccountMutation } = deletionApi;
