import { appointment, appointmentInput, staffReason } from '@halewise/core/care/appointment';
import { calendarDate, idParams } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { z } from 'zod';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { moveAppointment } from './moves';
import { oneAppointment, pastAppointments, upcomingAppointments, visitsOn, waitingRequests } from './queries';
import { requestAppointment } from './request';

const one = { params: idParams, response: { 200: appointment } };
const many = { response: { 200: pageOf(appointment) } };
const ownQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
const dayQuery = pageQuery.extend({ date: calendarDate });
const LISTS = { upcoming: upcomingAppointments, past: pastAppointments };

export function appointmentRoutes(app: App, { db, now }: ServerParts): void {
  app.post(
    '/appointments',
    { config: { roles: ['patient'] }, schema: { body: appointmentInput, response: { 200: appointment } } },
    ({ user, body }) => requestAppointment(db, user, body, now()),
  );

  app.get(
    '/appointments',
    { config: { roles: ['patient'] }, schema: { ...many, querystring: ownQuery } },
    ({ user, query }) => LISTS[query.when](db, user, query, now()),
  );

  app.get('/appointments/:id', { config: { roles: ['patient', 'staff'] }, schema: one }, ({ user, params }) =>
    oneAppointment(db, user, params.id, now()),
  );

  app.post('/appointments/:id/cancel', { config: { roles: ['patient'] }, schema: one }, ({ user, params }) =>
    moveAppointment(db, user, { ...params, move: 'cancel' }, now()),
  );

  app.get(
    '/workplace/requests',
    { config: { roles: ['staff'] }, schema: { ...many, querystring: pageQuery } },
    ({ user, query }) => waitingRequests(db, user, query, now()),
  );

  app.get(
    '/workplace/visits',
    { config: { roles: ['staff'] }, schema: { ...many, querystring: dayQuery } },
    ({ user, query }) => visitsOn(db, user, query, now()),
  );

  for (const move of ['confirm', 'complete', 'miss'] as const) {
    app.post(`/appointments/:id/${move}`, { config: { roles: ['staff'] }, schema: one }, ({ user, params }) =>
      moveAppointment(db, user, { ...params, move }, now()),
    );
  }

  for (const move of ['decline', 'call-off'] as const) {
    app.post(
      `/appointments/:id/${move}`,
      { config: { roles: ['staff'] }, schema: { ...one, body: staffReason } },
      ({ user, params, body }) => moveAppointment(db, user, { ...params, ...body, move }, now()),
    );
  }
}
