import { healthProfileLog } from '@halewise/core/users/health-profile';
import { profileInput, user } from '@halewise/core/users/user';
import type { App } from '../http/app';
import { serveLog } from '../logs/serve-log';
import type { ServerParts } from '../parts';
import { updateProfile } from './queries';

export function userRoutes(app: App, parts: ServerParts): void {
  app.get('/me', { config: { roles: 'signed-in' }, schema: { response: { 200: user } } }, (request) => request.user);

  app.patch(
    '/me',
    { config: { roles: 'signed-in' }, schema: { body: profileInput.partial(), response: { 200: user } } },
    (request) => updateProfile(parts.db, request.user, request.body, parts.now()),
  );

  serveLog(app, parts, healthProfileLog);
}
