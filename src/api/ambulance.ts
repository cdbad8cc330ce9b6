import {
  ambulanceRequest,
  cover,
  openRequest,
  type AmbulanceRequest,
  type Cover,
  type OpenRequest,
  type RequestInput,
} from '@halewise/core/ambulance/request';
import type { Point } from '@halewise/core/geo/point';
import { api } from './api';

const untagged = api.injectEndpoints({
  endpoints: (build) => ({
    ambulanceRequest: build.query<AmbulanceRequest, string>({
      query: (id) => ({ url: `/ambulance/${id}`, answer: ambulanceRequest }),
    }),
  }),
});

// Taken before the tags are added, because the store's type does not know them.
export const selectAmbulanceRequest = untagged.endpoints.ambulanceRequest.select;

const tagged = untagged.enhanceEndpoints({
  addTagTypes: ['Ambulance', 'OpenAmbulance'],
  endpoints: { ambulanceRequest: { providesTags: ['Ambulance'] } },
});

export const ambulanceApi = tagged.injectEndpoints({
  endpoints: (build) => ({
    ambulanceCover: build.query<Cover, Point>({
      query: (params) => ({ url: '/ambulance/cover', params, answer: cover }),
    }),
    openAmbulanceRequest: build.query<OpenRequest, void>({
      query: () => ({ url: '/ambulance/open', answer: openRequest }),
      providesTags: ['OpenAmbulance'],
    }),
    // The tag is invalidated after a failure too, which finds a request whose answer was lost.
    requestAmbulance: build.mutation<AmbulanceRequest, RequestInput>({
      query: (data) => ({ method: 'POST', url: '/ambulance', data, answer: ambulanceRequest }),
      invalidatesTags: ['OpenAmbulance'],
    }),
    cancelAmbulance: build.mutation<AmbulanceRequest, string>({
      query: (id) => ({ method: 'POST', url: `/ambulance/${id}/cancel`, data: {}, answer: ambulanceRequest }),
      invalidatesTags: ['Ambulance'],
    }),
  }),
});

export const {
  useAmbulanceCoverQuery,
  useOpenAmbulanceRequestQuery,
  useAmbulanceRequestQuery,
  useRequestAmbulanceMutation,
  useCancelAmbulanceMutation,
} = ambulanceApi;
