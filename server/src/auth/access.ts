import type { Role, User } from '@halewise/core/users/user';
import type { App } from '../http/app';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { resumeSession } from './sessions';

/** A list of roles admits only active accounts. `signed-in` also admits those that are pending or suspended. */
export type Callers = Role[] | 'signed-in' | 'anyone';

export interface DeclaredRoute {
  method: string;
  url: string;
  roles: Callers;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    roles?: Callers;
  }
  interface FastifyRequest {
    /** The caller. Routes open to `anyone` have none. */
    user: User;
    sessionId: string;
  }
  interface FastifyInstance {
    declaredRoutes: DeclaredRoute[];
  }
}

export function guardRoutes(app: App, { db, now }: ServerParts): void {
  app.decorate('declaredRoutes', []);
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.roles) throw new Error(`${String(method)} ${url} does not declare who may call it`);
    app.declaredRoutes.push({ method: String(method), url, roles: config.roles });
  });

  app.addHook('onRequest', async (request) => {
    const { roles = [] } = request.routeOptions.config;
    if (request.is404 || roles === 'anyone') return;

    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const { user, sessionId } = await resumeSession(db, token, now());
    request.user = user;
    request.sessionId = sessionId;
    if (roles === 'signed-in') return;

    if (!roles.includes(user.role)) throw new Refusal(403, 'forbidden', 'Your account cannot do that.');
    if (user.standing !== 'active') throw new Refusal(403, 'inactive', 'Your account is not active.');
  });
}
