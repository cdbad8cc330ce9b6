import { noContent } from '@halewise/core/contracts/fields';
import { timeZone } from '@halewise/core/facilities/time-zone';
import { deletionInput } from '@halewise/core/privacy/deletion';
import { HOUR_MS } from '@halewise/core/time/durations';
import { z } from 'zod';
import type { Callers } from '../auth/access';
import { mailCode } from '../auth/one-time-codes';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { deleteOwnAccount } from './deletion/close';
import { exportEntries } from './export/entries';
import { zipOf } from './export/zip';

const EXPORTS: RateLimit = { name: 'exports', max: 20, windowMs: HOUR_MS };

const exportQuery = z.object({ timeZone: timeZone.default('UTC') });

// The data is theirs even while the account is pending, rejected or suspended.
const config: { roles: Callers } = { roles: 'signed-in' };

export function privacyRoutes(app: App, parts: ServerParts): void {
  app.get(
    '/me/export',
    { config, schema: { querystring: exportQuery }, exposeHeadRoute: false },
    async ({ user, query, log }, reply) => {
      await countAgainst(parts, EXPORTS, user.id);
      const zip = zipOf(exportEntries(parts, user, query.timeZone));
      zip.once('error', (err) => log.error({ err }, 'An export was cut short'));
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="halewise.zip"')
        .send(zip);
    },
  );

  app.post('/me/deletion/code', { config, schema: { response: { 204: noContent } } }, async ({ user }, reply) => {
    await mailCode(parts, 'deleteAccount', user.email);
    return reply.code(204).send();
  });

  app.post(
    '/me/deletion',
    { config, schema: { body: deletionInput, response: { 204: noContent } } },
    async ({ user, body }, reply) => {
      await deleteOwnAccount(parts, user, body.code);
      return reply.code(204).send();
    },
  );
}
