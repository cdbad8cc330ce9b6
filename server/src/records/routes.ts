import { idParams } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { foundPatient, lookUpInput, recordAccess } from '@halewise/core/records/look-up';
import {
  hospitalRecord,
  paymentInput,
  recordInput,
  recordsQuery,
  withdrawalInput,
} from '@halewise/core/records/record';
import { role, user } from '@halewise/core/users/user';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { pageOfAccesses } from './access-log';
import { markPaid, markSeen, withdrawRecord } from './change';
import { lookUpPatient } from './look-up';
import { publishRecord } from './publish';
import { pageOfRecords, readRecord } from './read';
import { renewPatientCode } from './renew-code';

const oneRecord = { params: idParams, response: { 200: hospitalRecord } };

export function recordRoutes(app: App, parts: ServerParts): void {
  const { db, now } = parts;

  app.get(
    '/records',
    {
      config: { roles: ['patient', 'staff'] },
      schema: { querystring: recordsQuery, response: { 200: pageOf(hospitalRecord) } },
    },
    (request) => pageOfRecords(db, request.user, request.query),
  );

  app.get('/records/:id', { config: { roles: role.options }, schema: oneRecord }, (request) =>
    readRecord(db, request.user, request.params.id),
  );

  app.post('/records/:id/seen', { config: { roles: ['patient'] }, schema: oneRecord }, (request) =>
    markSeen(db, request.user, request.params.id),
  );

  app.post(
    '/records',
    { config: { roles: ['staff'] }, schema: { body: recordInput, response: { 200: hospitalRecord } } },
    (request) => publishRecord(db, request.user, request.body, now()),
  );

  app.patch('/records/:id', { config: { roles: ['staff'] }, schema: { ...oneRecord, body: paymentInput } }, (request) =>
    markPaid(db, request.user, request.params.id, request.body.paid),
  );

  app.post(
    '/records/:id/withdraw',
    { config: { roles: ['staff'] }, schema: { ...oneRecord, body: withdrawalInput } },
    (request) => withdrawRecord(db, request.user, request.params.id, request.body.reason, now()),
  );

  app.post(
    '/look-ups',
    { config: { roles: ['staff'] }, schema: { body: lookUpInput, response: { 200: foundPatient } } },
    (request) => lookUpPatient(parts, request.user, request.body),
  );

  app.get(
    '/me/look-ups',
    { config: { roles: ['patient'] }, schema: { querystring: pageQuery, response: { 200: pageOf(recordAccess) } } },
    (request) => pageOfAccesses(db, request.user.id, request.query),
  );

  app.post('/me/patient-code', { config: { roles: ['patient'] }, schema: { response: { 200: user } } }, (request) =>
    renewPatientCode(db, request.user.id),
  );
}
