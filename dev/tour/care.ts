import type { Facility } from '@halewise/core/facilities/facility';
import { addDays } from '@halewise/core/time/calendar';
import { appointments } from '@halewise/server/care/tables';
import { onlyRow } from '@halewise/server/database/errors';
import { eq } from 'drizzle-orm';
import { TOWN_CENTRE } from '../town/centre';
import { ONE_PAGE, type Listed, type Tour } from './visitor';

const DOCTOR = { name: 'Dr Olga Prado', specialty: 'cardiology' };
const MONDAY_MORNINGS = { weekdays: [1], from: '09:00', to: '12:00', minutes: 20, weeks: 4 };
const NEARBY = { ...TOWN_CENTRE, ...ONE_PAGE.query };

async function tourBooking({ patient, staff, today, db, now }: Tour, slotId: string): Promise<void> {
  const slot = { params: { id: slotId } };
  await staff.call('PATCH /slots/:id', { ...slot, body: { status: 'open' } });
  await patient.call('POST /slots/:id/hold', slot);
  await patient.call('DELETE /slots/:id/hold', slot);

  const wish = { slotId, reason: 'A check-up' };
  const body = { reason: 'The doctor is away' };
  await patient.call('POST /appointments/:id/cancel', await patient.make('POST /appointments', wish));
  await staff.call('POST /appointments/:id/decline', { ...(await patient.make('POST /appointments', wish)), body });
  const calledOff = await patient.make('POST /appointments', wish);
  await staff.call('POST /appointments/:id/confirm', calledOff);
  await staff.call('POST /appointments/:id/call-off', { ...calledOff, body });

  const visit = await patient.make('POST /appointments', wish);
  await staff.call('GET /workplace/requests', ONE_PAGE);
  await staff.call('POST /appointments/:id/confirm', visit);
  await patient.call('GET /appointments', ONE_PAGE);
  await patient.call('GET /appointments/:id', visit);

  await db.update(appointments).set({ start: now().toISOString() }).where(eq(appointments.id, visit.params.id));
  await staff.call('GET /workplace/visits', { query: { ...ONE_PAGE.query, date: today } });
  await staff.call('POST /appointments/:id/miss', visit);
  await staff.call('POST /appointments/:id/complete', visit);
}

async function tourReviews({ patient: { call } }: Tour, facilityId: string): Promise<void> {
  const params = { targetType: 'facility', targetId: facilityId };
  await call('PUT /reviews/:targetType/:targetId', { params, body: { stars: 5, text: 'They listened' } });
  await call('GET /reviews/:targetType/:targetId', { params, ...ONE_PAGE });
  await call('GET /reviews/:targetType/:targetId/summary', { params });
  await call('DELETE /reviews/:targetType/:targetId', { params });
}

export async function tourCare(tour: Tour): Promise<void> {
  const { patient, staff, today } = tour;
  const workplace = await staff.call<Facility>('GET /workplace');
  await staff.call('PUT /workplace', { body: workplace });
  const doctor = await staff.make('POST /workplace/doctors', DOCTOR);
  await staff.call('PUT /workplace/doctors/:id', { ...doctor, body: DOCTOR });
  await staff.call('POST /workplace/doctors/:id/retire', doctor);
  await staff.call('POST /workplace/doctors/:id/reinstate', doctor);
  const hours = { ...MONDAY_MORNINGS, firstDay: addDays(today, 30) };
  await staff.call('POST /workplace/doctors/:id/slots', { ...doctor, body: hours });
  await staff.call('GET /workplace/doctors');
  await staff.call('GET /workplace/doctors/:id', doctor);
  await staff.call('GET /workplace/doctors/:id/slots', { ...doctor, ...ONE_PAGE });

  for (const search of ['GET /doctors', 'GET /facilities']) {
    await patient.call(search, { query: NEARBY });
    await patient.call(search, { query: { ...NEARBY, q: 'fereira' } });
  }
  await patient.call('GET /facilities/:id', { params: { id: workplace.id } });
  await patient.call('GET /doctors/:id', doctor);
  const free = await patient.call<Listed>('GET /doctors/:id/slots', { ...doctor, ...ONE_PAGE });

  await tourBooking(tour, onlyRow(free.items).id);
  await tourReviews(tour, workplace.id);
  await staff.call('DELETE /workplace/doctors/:id/slots', doctor);
}
