import { tap } from '../../browser/phone';
import { doctorId } from '../../demo/care-places';
import { visitId } from '../../demo/care-visits';
import type { Shot } from '../shot';

const FERREIRA = `/staff/doctors/${doctorId('Ana Ferreira')}`;

export const shots: Shot[] = [
  { name: 'today', as: 'staff', path: '/staff' },
  { name: 'requests', as: 'staff', path: '/staff/requests' },
  { name: 'decline', as: 'staff', path: '/staff', act: (page) => tap(page, /^Decline/) },
  { name: 'visit', as: 'staff', path: `/staff/visits/${visitId('Results of the glucose test.')}` },
  { name: 'doctors', as: 'staff', path: '/staff/doctors' },
  { name: 'schedule', as: 'staff', path: FERREIRA },
  { name: 'hours', as: 'staff', path: `${FERREIRA}/hours` },
  { name: 'new-doctor', as: 'staff', path: '/staff/doctors/new', act: (page) => tap(page, 'Save') },
  { name: 'edit-doctor', as: 'staff', path: `${FERREIRA}/edit` },
  { name: 'facility', as: 'staff', path: '/staff/facility' },
];
