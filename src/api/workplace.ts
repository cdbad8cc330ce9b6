import { doctor, type Doctor, type DoctorInput, type NewDoctor } from '@halewise/core/care/doctor';
import { slot, type Slot, type SlotEdit } from '@halewise/core/care/slot';
import { patternResult, type PatternResult, type WeeklyPattern } from '@halewise/core/care/weekly-pattern';
import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import { facility, type Facility, type FacilityInput } from '@halewise/core/facilities/facility';
import { byCursor } from './api';
import { careTagged, slotsQuery } from './care';

const DOCTORS = '/workplace/doctors';
const doctorPage = pageOf(doctor);

const workplaceApi = careTagged.injectEndpoints({
  endpoints: (build) => ({
    workplace: build.query<Facility, void>({
      query: () => ({ url: '/workplace', answer: facility }),
      providesTags: ['Listings'],
    }),
    editWorkplace: build.mutation<Facility, FacilityInput>({
      query: (data) => ({ method: 'PUT', url: '/workplace', data, answer: facility }),
      invalidatesTags: ['Listings'],
    }),
    ownDoctors: build.query<Page<Doctor>, void>({
      query: () => ({ url: DOCTORS, answer: doctorPage }),
      providesTags: ['Listings'],
    }),
    ownDoctor: build.query<Doctor, string>({
      query: (id) => ({ url: `${DOCTORS}/${id}`, answer: doctor }),
      providesTags: ['Listings'],
    }),
    addDoctor: build.mutation<Doctor, NewDoctor>({
      query: (data) => ({ method: 'POST', url: DOCTORS, data, answer: doctor }),
      invalidatesTags: ['Listings'],
    }),
    editDoctor: build.mutation<Doctor, DoctorInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `${DOCTORS}/${id}`, data, answer: doctor }),
      invalidatesTags: ['Listings', 'Appointments'],
    }),
    moveDoctor: build.mutation<Doctor, { id: string; move: 'retire' | 'reinstate' }>({
      query: ({ id, move }) => ({ method: 'POST', url: `${DOCTORS}/${id}/${move}`, data: {}, answer: doctor }),
      invalidatesTags: ['Listings'],
    }),
    doctorSchedule: build.infiniteQuery<Page<Slot>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: doctorId, pageParam }) => slotsQuery(`${DOCTORS}/${doctorId}/slots`, pageParam),
      providesTags: ['Slots'],
    }),
    addSlots: build.mutation<PatternResult, WeeklyPattern & { doctorId: string }>({
      query: ({ doctorId, ...data }) => ({
        method: 'POST',
        url: `${DOCTORS}/${doctorId}/slots`,
        data,
        answer: patternResult,
      }),
      invalidatesTags: ['Slots', 'Listings'],
    }),
    editSlot: build.mutation<Slot, SlotEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/slots/${id}`, data, answer: slot }),
      invalidatesTags: ['Slots', 'Listings'],
    }),
    removeUnusedSlots: build.mutation<void, string>({
      query: (doctorId) => ({ method: 'DELETE', url: `${DOCTORS}/${doctorId}/slots`, answer: noContent }),
      invalidatesTags: ['Slots', 'Listings'],
    }),
  }),
});

export const {
  useWorkplaceQuery,
  useEditWorkplaceMutation,
  useOwnDoctorsQuery,
  useOwnDoctorQuery,
  useAddDoctorMutation,
  useEditDoctorMutation,
  useMoveDoctorMutation,
  useDoctorScheduleInfiniteQuery,
  useAddSlotsMutation,
  useEditSlotMutation,
  useRemoveUnusedSlotsMutation,
} = workplaceApi;
