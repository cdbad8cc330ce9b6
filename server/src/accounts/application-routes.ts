import {
  application,
  applicationsQuery,
  crewApplication,
  facilityApplication,
  ownApplication,
} from '@halewise/core/accounts/application';
import { decisionInput } from '@halewise/core/accounts/decision';
import { idParams } from '@halewise/core/contracts/fields';
import { pageOf } from '@halewise/core/contracts/page';
import { user } from '@halewise/core/users/user';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { applyAsCrew, applyForFacility } from './apply';
import { decideApplication } from './decide';
import { applicationOf, pageOfApplications, readApplication } from './read-applications';

export function applicationRoutes(app: App, parts: ServerParts): void {
  const { db, now } = parts;

  app.post(
    '/applications/facility',
    { config: { roles: 'signed-in' }, schema: { body: facilityApplication, response: { 200: user } } },
    (request) => applyForFacility(db, request.user.id, request.body, now()),
  );

  app.post(
    '/applications/crew',
    { config: { roles: 'signed-in' }, schema: { body: crewApplication, response: { 200: user } } },
    (request) => applyAsCrew(db, request.user.id, request.body, now()),
  );

  app.get(
    '/me/application',
    { config: { roles: 'signed-in' }, schema: { response: { 200: ownApplication } } },
    async (request) => ({ application: await applicationOf(db, request.user) }),
  );

  app.get(
    '/applications',
    {
      config: { roles: ['moderator'] },
      schema: { querystring: applicationsQuery, response: { 200: pageOf(application) } },
    },
    (request) => pageOfApplications(db, request.query),
  );

  app.get(
    '/applications/:id',
    { config: { roles: ['moderator'] }, schema: { params: idParams, response: { 200: application } } },
    (request) => readApplication(db, request.params.id),
  );

  app.post(
    '/applications/:id/decision',
    {
      config: { roles: ['moderator'] },
      schema: { params: idParams, body: decisionInput, response: { 200: application } },
    },
    (request) => decideApplication(parts, request.user.id, request.params.id, request.body),
  );
}
