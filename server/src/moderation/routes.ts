import { idParams, noContent } from '@halewise/core/contracts/fields';
import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { logLine } from '@halewise/core/moderation/log-line';
import { reportInput } from '@halewise/core/moderation/report';
import { reportedItem, reportedItemsQuery, rulingInput } from '@halewise/core/moderation/reported-item';
import { HOUR_MS } from '@halewise/core/time/durations';
import { role } from '@halewise/core/users/user';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import { pageOfLog } from '../moderator-log/read';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { fileReport } from './file-report';
import { pageOfReportedItems } from './queue';
import { ruleOn } from './rule';

const REPORT_LIMIT: RateLimit = { name: 'reports', max: 20, windowMs: HOUR_MS };

const config: { roles: Callers } = { roles: ['moderator'] };

export function moderationRoutes(app: App, parts: ServerParts): void {
  const { db, now } = parts;

  app.post(
    '/reports',
    { config: { roles: role.options }, schema: { body: reportInput, response: { 204: noContent } } },
    async ({ user, body }, reply) => {
      await countAgainst(parts, REPORT_LIMIT, user.id);
      await fileReport(db, user.id, body, now());
      return reply.code(204).send();
    },
  );

  app.get(
    '/reported-items',
    { config, schema: { querystring: reportedItemsQuery, response: { 200: pageOf(reportedItem) } } },
    ({ query }) => pageOfReportedItems(db, query),
  );

  app.post(
    '/reported-items/:id/ruling',
    { config, schema: { params: idParams, body: rulingInput, response: { 204: noContent } } },
    async ({ user, params, body }, reply) => {
      await ruleOn(db, { ...body, itemId: params.id, moderatorId: user.id }, now());
      return reply.code(204).send();
    },
  );

  app.get(
    '/moderator-log',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(logLine) } } },
    ({ query }) => pageOfLog(db, query),
  );
}
