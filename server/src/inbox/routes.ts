import { pageOf, pageQuery } from '@halewise/core/contracts/page';
import { inboxNotice, readMark, unreadCount } from '@halewise/core/inbox/notice';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { countUnread, markReadUpTo, pageOfNotices } from './queries';

const config: { roles: Callers } = { roles: ['patient'] };

export function inboxRoutes(app: App, { db }: ServerParts): void {
  app.get('/inbox', { config, schema: { querystring: pageQuery, response: { 200: pageOf(inboxNotice) } } }, (request) =>
    pageOfNotices(db, request.user.id, request.query),
  );

  app.get('/inbox/unread', { config, schema: { response: { 200: unreadCount } } }, async (request) => ({
    unread: await countUnread(db, request.user.id),
  }));

  app.post('/inbox/read', { config, schema: { body: readMark, response: { 200: unreadCount } } }, async (request) => {
    await markReadUpTo(db, request.user.id, request.body.upTo);
    return { unread: await countUnread(db, request.user.id) };
  });
}
