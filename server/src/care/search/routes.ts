import { doctorDetail, facilityDetail } from '@halewise/core/care/doctor';
import { careSearch, doctorMatch, facilityMatch } from '@halewise/core/care/search';
import { idParams } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import type { App } from '../../http/app';
import type { ServerParts } from '../../parts';
import { doctorPage, facilityPage } from './details';
import { nearbyDoctors, nearbyFacilities } from './nearby';

export function searchRoutes(app: App, { db, now }: ServerParts): void {
  app.get(
    '/doctors',
    { config: { roles: ['patient'] }, schema: { querystring: careSearch, response: { 200: pageOf(doctorMatch) } } },
    ({ user, query }) => nearbyDoctors(db, query, { userId: user.id, now: now() }),
  );

  app.get(
    '/doctors/:id',
    { config: { roles: ['patient'] }, schema: { params: idParams, response: { 200: doctorDetail } } },
    ({ user, params }) => doctorPage(db, params.id, { userId: user.id, now: now() }),
  );

  app.get(
    '/facilities',
    { config: { roles: ['patient'] }, schema: { querystring: careSearch, response: { 200: pageOf(facilityMatch) } } },
    ({ user, query }) => nearbyFacilities(db, query, { userId: user.id, now: now() }),
  );

  app.get(
    '/facilities/:id',
    { config: { roles: ['patient'] }, schema: { params: idParams, response: { 200: facilityDetail } } },
    ({ user, params }) => facilityPage(db, params.id, { userId: user.id, now: now() }),
  );
}
