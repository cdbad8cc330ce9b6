import { doctorDetail, facilityDetail, type DoctorDetail, type FacilityDetail } from '@halewise/core/care/doctor';
import {
  doctorMatch,
  facilityMatch,
  type CareSearch,
  type DoctorMatch,
  type FacilityMatch,
} from '@halewise/core/care/search';
import { hold, slot, type Hold, type Slot } from '@halewise/core/care/slot';
import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { api, byCursor, type Query } from './api';

export type CareKind = 'doctors' | 'facilities';
export type CareMatch = DoctorMatch | FacilityMatch;
export type CareQuery = Omit<CareSearch, 'limit' | 'cursor'> & { kind: CareKind };

const MATCH_PAGES = { doctors: pageOf(doctorMatch), facilities: pageOf(facilityMatch) };
const MATCHES_A_PAGE = 50;
// More than a day can hold, so that every page completes at least one day.
const SLOTS_A_PAGE = 300;
const slotPage = pageOf(slot);

export function slotsQuery(url: string, cursor: string): Query {
  return { url, params: { cursor, limit: SLOTS_A_PAGE }, answer: slotPage };
}

/** `Listings` are doctors and facilities, which carry their rating and their next free slot. */
export const careTagged = api.enhanceEndpoints({ addTagTypes: ['Listings', 'Slots', 'Appointments', 'Reviews'] });

const careApi = careTagged.injectEndpoints({
  endpoints: (build) => ({
    nearbyCare: build.infiniteQuery<Page<CareMatch>, CareQuery, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { kind, ...search }, pageParam: cursor }) => ({
        url: `/${kind}`,
        params: { ...search, cursor, limit: MATCHES_A_PAGE },
        answer: MATCH_PAGES[kind],
      }),
      providesTags: ['Listings'],
    }),
    doctorDetail: build.query<DoctorDetail, string>({
      query: (id) => ({ url: `/doctors/${id}`, answer: doctorDetail }),
      providesTags: ['Listings'],
    }),
    facilityDetail: build.query<FacilityDetail, string>({
      query: (id) => ({ url: `/facilities/${id}`, answer: facilityDetail }),
      providesTags: ['Listings'],
    }),
    freeSlots: build.infiniteQuery<Page<Slot>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: doctorId, pageParam }) => slotsQuery(`/doctors/${doctorId}/slots`, pageParam),
      providesTags: ['Slots'],
    }),
    holdSlot: build.mutation<Hold, string>({
      query: (slotId) => ({ method: 'POST', url: `/slots/${slotId}/hold`, data: {}, answer: hold }),
      invalidatesTags: (_hold, refusal) => (refusal ? ['Slots'] : []),
    }),
    releaseSlot: build.mutation<void, string>({
      query: (slotId) => ({ method: 'DELETE', url: `/slots/${slotId}/hold`, answer: noContent }),
    }),
  }),
});

export const {
  useNearbyCareInfiniteQuery,
  useDoctorDetailQuery,
  useFacilityDetailQuery,
  useFreeSlotsInfiniteQuery,
  useHoldSlotMutation,
  useReleaseSlotMutation,
} = careApi;
