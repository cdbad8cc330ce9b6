import { closingInput, stuckJob } from '@halewise/core/ambulance/stuck-job';
import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { closeStuckJob, pageOfStuckJobs } from './stuck-jobs';

const config: { roles: Callers } = { roles: ['moderator'] };

export function moderatorRoutes(app: App, { db, now }: ServerParts): void {
  app.get(
    '/stuck-jobs',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(stuckJob) } } },
    ({ query }) => pageOfStuckJobs(db, query, now()),
  );

  app.post(
    '/stuck-jobs/:id/close',
    { config, schema: { params: idParams, body: closingInput, response: { 204: noContent } } },
    async ({ user, params, body }, reply) => {
      await closeStuckJob(db, { jobId: params.id, moderatorId: user.id, reason: body.reason }, now());
      return reply.code(204).send();
    },
  );
}
