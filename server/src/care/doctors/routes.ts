import { doctor, doctorInput, newDoctor } from '@halewise/core/care/doctor';
import { idParams } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { addDoctor, editDoctor, ownDoctor, readDoctors, retireDoctor, worksWith } from './queries';

const oneDoctor = { params: idParams, response: { 200: doctor } };

export function doctorRoutes(app: App, { db, now }: ServerParts): void {
  app.get(
    '/workplace/doctors',
    { config: { roles: ['staff'] }, schema: { response: { 200: pageOf(doctor) } } },
    async ({ user }) => ({
      items: await readDoctors(db, worksWith(user), { userId: user.id, now: now() }),
      nextCursor: null,
    }),
  );

  app.post(
    '/workplace/doctors',
    { config: { roles: ['staff'] }, schema: { body: newDoctor, response: { 200: doctor } } },
    ({ user, body }) => addDoctor(db, user, body),
  );

  app.get('/workplace/doctors/:id', { config: { roles: ['staff'] }, schema: oneDoctor }, ({ user, params }) =>
    ownDoctor(db, user, params.id, now()),
  );

  app.put(
    '/workplace/doctors/:id',
    { config: { roles: ['staff'] }, schema: { ...oneDoctor, body: doctorInput } },
    ({ user, params, body }) => editDoctor(db, user, params.id, body, now()),
  );

  app.post('/workplace/doctors/:id/retire', { config: { roles: ['staff'] }, schema: oneDoctor }, ({ user, params }) =>
    retireDoctor(db, user, params.id, now()),
  );

  app.post(
    '/workplace/doctors/:id/reinstate',
    { config: { roles: ['staff'] }, schema: oneDoctor },
    ({ user, params }) => editDoctor(db, user, params.id, { isRetired: false }, now()),
  );
}
