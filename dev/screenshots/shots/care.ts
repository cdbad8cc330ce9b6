import type { Page } from '@playwright/test';
import { control, tap, type } from '../../browser/phone';
import { doctorId, facilityId } from '../../demo/care-places';
import { LOCATION_ACCESS_KEY } from '../../preview/keys';
import type { Shot } from '../shot';

const FERREIRA = `/care/doctors/${doctorId('Ana Ferreira')}`;

/** Reloads with another answer to the location question, which lasts for this shot alone. */
async function withLocation(page: Page, access: 'denied' | 'undetermined'): Promise<void> {
  await page.evaluate(`sessionStorage.setItem('${LOCATION_ACCESS_KEY}', '${access}')`);
  await page.reload();
  await control(page, 'Choose a place').waitFor();
  await page.evaluate(`sessionStorage.removeItem('${LOCATION_ACCESS_KEY}')`);
}

async function openPlacePicker(page: Page): Promise<void> {
  await withLocation(page, 'denied');
  await tap(page, 'Choose a place');
}

export const shots: Shot[] = [
  { name: 'find', as: 'pregnant', path: '/care?specialty=obstetrics' },
  { name: 'find-selected', as: 'pregnant', path: '/care', act: (page) => tap(page, 'Parque Clinic') },
  {
    name: 'find-facilities',
    as: 'pregnant',
    path: '/care',
    async act(page) {
      await tap(page, 'Show: Doctors');
      await tap(page, 'Facilities');
      await tap(page, 'Show list');
    },
  },
  {
    name: 'find-nothing',
    as: 'pregnant',
    path: '/care',
    async act(page) {
      await type(page, 'Doctor or hospital', 'xyzzy');
      await page.getByText('Nothing found here').waitFor();
    },
  },
  {
    name: 'find-offline',
    as: 'pregnant',
    path: '/care',
    async act(page, apiUrl) {
      await page.route(`${apiUrl}/**`, (route) => route.abort());
      await page.reload();
      await control(page, 'Try again').waitFor();
    },
  },
  { name: 'where-ask', as: 'pregnant', path: '/care', act: (page) => withLocation(page, 'undetermined') },
  { name: 'where-pin', as: 'pregnant', path: '/care', act: openPlacePicker },
  {
    name: 'where-by-name',
    as: 'pregnant',
    path: '/care',
    async act(page) {
      await openPlacePicker(page);
      await tap(page, 'By name');
      await type(page, 'Hospital, clinic or lab', 'hospitl');
      await control(page, /Riverside/).waitFor();
    },
  },
  {
    name: 'where-coordinates',
    as: 'pregnant',
    path: '/care',
    act: (page) => openPlacePicker(page).then(() => tap(page, 'Coordinates')),
  },
  { name: 'doctor', as: 'pregnant', path: FERREIRA },
  { name: 'facility', as: 'pregnant', path: `/care/facilities/${facilityId('riverside')}` },
  {
    name: 'book',
    as: 'pregnant',
    path: `${FERREIRA}/book`,
    async act(page) {
      await page.getByRole('radio').nth(1).click();
      await tap(page, /^\d\d:\d\d$/);
      await type(page, 'Reason for the visit', 'Blood pressure has been rising this week.');
    },
  },
  { name: 'appointments', as: 'pregnant', path: '/appointments' },
  { name: 'appointments-empty', as: 'empty', path: '/appointments' },
  { name: 'appointment', as: 'pregnant', path: '/appointments', act: (page) => tap(page, /Ferreira/) },
  { name: 'appointment-confirmed', as: 'pregnant', path: '/appointments', act: (page) => tap(page, /Benítez/) },
  {
    name: 'appointment-completed',
    as: 'pregnant',
    path: '/appointments',
    async act(page) {
      await tap(page, 'Past');
      await tap(page, /Completed/);
    },
  },
  {
    name: 'review',
    as: 'pregnant',
    path: FERREIRA,
    async act(page) {
      await tap(page, 'Write a review');
      await tap(page, '4 stars');
    },
  },
  { name: 'review-blocked', as: 'empty', path: FERREIRA, act: (page) => tap(page, 'Write a review') },
];
