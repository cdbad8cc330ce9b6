import { appointment, type Appointment, type AppointmentInput } from '@halewise/core/care/appointment';
import type { Move } from '@halewise/core/care/appointment-rules';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { byCursor } from './api';
import { careTagged } from './care';

export type When = 'upcoming' | 'past';

const answer = pageOf(appointment);

const appointmentsApi = careTagged.injectEndpoints({
  endpoints: (build) => ({
    appointments: build.infiniteQuery<Page<Appointment>, When, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: when, pageParam: cursor }) => ({ url: '/appointments', params: { when, cursor }, answer }),
      providesTags: ['Appointments'],
    }),
    appointment: build.query<Appointment, string>({
      query: (id) => ({ url: `/appointments/${id}`, answer: appointment }),
      providesTags: ['Appointments'],
    }),
    appointmentRequests: build.infiniteQuery<Page<Appointment>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/workplace/requests', params: { cursor }, answer }),
      providesTags: ['Appointments'],
    }),
    visitsOn: build.infiniteQuery<Page<Appointment>, CalendarDate, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: date, pageParam: cursor }) => ({
        url: '/workplace/visits',
        params: { date, cursor },
        answer,
      }),
      providesTags: ['Appointments'],
    }),
    requestAppointment: build.mutation<Appointment, AppointmentInput>({
      query: (data) => ({ method: 'POST', url: '/appointments', data, answer: appointment }),
      invalidatesTags: ['Appointments', 'Slots', 'Listings'],
    }),
    moveAppointment: build.mutation<Appointment, { id: string; move: Move; reason?: string }>({
      query: ({ id, move, ...data }) => ({
        method: 'POST',
        url: `/appointments/${id}/${move}`,
        data,
        answer: appointment,
      }),
      invalidatesTags: ['Appointments', 'Slots', 'Listings'],
    }),
  }),
});

export const {
  useAppointmentsInfiniteQuery,
  useAppointmentQuery,
  useAppointmentRequestsInfiniteQuery,
  useVisitsOnInfiniteQuery,
  useRequestAppointmentMutation,
  useMoveAppointmentMutation,
} = appointmentsApi;
