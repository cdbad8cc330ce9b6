import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { checkInput, followUp, symptomCheck } from '@halewise/core/symptoms/check';
import { symptom, symptomQuery } from '@halewise/core/symptoms/symptom';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { deleteCheck, pageOfChecks, readCheck } from './history';
import { askFollowUp, runCheck } from './run-check';
import { findSymptoms } from './vocabulary/search';

const config: { roles: Callers } = { roles: ['patient'] };

export function symptomRoutes(app: App, parts: ServerParts): void {
  const { db } = parts;

  app.get(
    '/symptoms',
    { config, schema: { querystring: symptomQuery, response: { 200: pageOf(symptom) } } },
    (request) => ({ items: findSymptoms(request.query), nextCursor: null }),
  );

  app.post(
    '/symptom-checks/follow-up',
    { config, schema: { body: checkInput, response: { 200: followUp } } },
    (request) => askFollowUp(parts, request.user, request.body),
  );

  app.post('/symptom-checks', { config, schema: { body: checkInput, response: { 200: symptomCheck } } }, (request) =>
    runCheck(parts, request.user, request.body),
  );

  app.get(
    '/symptom-checks',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(symptomCheck) } } },
    (request) => pageOfChecks(db, request.user.id, request.query),
  );

  app.get('/symptom-checks/:id', { config, schema: { params: idParams, response: { 200: symptomCheck } } }, (request) =>
    readCheck(db, request.user.id, request.params.id),
  );

  app.delete(
    '/symptom-checks/:id',
    { config, schema: { params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      await deleteCheck(db, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
}
