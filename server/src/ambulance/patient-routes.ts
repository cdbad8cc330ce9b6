import { emergencyContactLog } from '@halewise/core/ambulance/emergency-card';
import { ambulanceRequest, cover, coverQuery, openRequest, requestInput } from '@halewise/core/ambulance/request';
import { idParams } from '@halewise/core/contracts/fields';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import { serveLog } from '../logs/serve-log';
import type { ServerParts } from '../parts';
import { hasFreeCrew } from './offers';
import { cancelRequest, makeRequest, openRequestId, readRequest } from './requests';

const config: { roles: Callers } = { roles: ['patient'] };
const response = { 200: ambulanceRequest };

export function patientRoutes(app: App, parts: ServerParts): void {
  const { db, now } = parts;
  serveLog(app, parts, emergencyContactLog);

  app.get(
    '/ambulance/cover',
    { config, schema: { querystring: coverQuery, response: { 200: cover } } },
    async ({ query }) => ({ hasFreeCrew: await hasFreeCrew(db, query, now()) }),
  );

  app.post('/ambulance', { config, schema: { body: requestInput, response } }, ({ user, body }) =>
    makeRequest(db, user.id, body, now()),
  );

  app.get('/ambulance/open', { config, schema: { response: { 200: openRequest } } }, async ({ user }) => ({
    id: await openRequestId(db, user.id),
  }));

  app.get('/ambulance/:id', { config, schema: { params: idParams, response } }, ({ user, params }) =>
    readRequest(db, user.id, params.id, now()),
  );

  app.post('/ambulance/:id/cancel', { config, schema: { params: idParams, response } }, async ({ user, params }) => {
    await cancelRequest(db, user.id, params.id, now());
    return readRequest(db, user.id, params.id, now());
  });
}
