import { crewAction, dispatchBoard, dutyInput, pastJob, positionInput } from '@halewise/core/ambulance/dispatch';
import { ambulanceRequest } from '@halewise/core/ambulance/request';
import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { pageOfPastJobs, readBoard } from './board';
import { actAsCrew } from './crew-actions';
import { endDuty, startDuty } from './duty';
import { saveDutyPosition, saveJobPosition } from './positions';
import { readRequest } from './requests';

const config: { roles: Callers } = { roles: ['crew'] };
const response = { 200: dispatchBoard };

export function crewRoutes(app: App, { db, now }: ServerParts): void {
  app.get('/dispatch', { config, schema: { response } }, ({ user }) => readBoard(db, user.id, now()));

  app.put('/dispatch/duty', { config, schema: { body: dutyInput, response } }, async ({ user, body }) => {
    await (body.isOnDuty ? startDuty(db, user.id) : endDuty(db, user.id));
    return readBoard(db, user.id, now());
  });

  app.put(
    '/dispatch/position',
    { config, schema: { body: positionInput, response: { 204: noContent } } },
    async ({ user, body }, reply) => {
      await saveDutyPosition(db, user.id, body, now());
      return reply.code(204).send();
    },
  );

  app.get(
    '/dispatch/past-jobs',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(pastJob) } } },
    ({ user, query }) => pageOfPastJobs(db, user.id, query),
  );

  for (const action of crewAction.options) {
    app.post(
      `/ambulance/:id/${action}`,
      { config, schema: { params: idParams, response } },
      async ({ user, params }) => {
        await actAsCrew(db, action, { crewId: user.id, requestId: params.id, now: now() });
        return readBoard(db, user.id, now());
      },
    );
  }

  app.put(
    '/ambulance/:id/position',
    { config, schema: { params: idParams, body: positionInput, response: { 200: ambulanceRequest } } },
    async ({ user, params, body }) => {
      await saveJobPosition(db, { id: params.id, crewId: user.id }, body, now());
      return readRequest(db, user.id, params.id, now());
    },
  );
}
