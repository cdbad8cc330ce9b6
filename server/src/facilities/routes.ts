import { requiredText } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import { facility } from '@halewise/core/facilities/facility';
import { z } from 'zod';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { facilitiesNamed, workplaceOf } from './queries';

const nameQuery = z.object({ q: requiredText(100, 'Type a name.') });

export function facilityRoutes(app: App, { db }: ServerParts): void {
  app.get(
    '/facilities/named',
    { config: { roles: 'signed-in' }, schema: { querystring: nameQuery, response: { 200: pageOf(facility) } } },
    (request) => facilitiesNamed(db, request.query.q),
  );

  app.get('/workplace', { config: { roles: ['staff'] }, schema: { response: { 200: facility } } }, (request) =>
    workplaceOf(db, request.user),
  );
}
