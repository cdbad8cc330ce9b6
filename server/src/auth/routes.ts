import { noContent } from '@halewise/core/contracts/fields';
import { codeAnswer, codeRequest, signedIn } from '@halewise/core/users/sign-in';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { requestSignInCode, signIn } from './sign-in';
import { signOut } from './sign-out';

export function authRoutes(app: App, parts: ServerParts): void {
  app.post(
    '/auth/request-code',
    { config: { roles: 'anyone' }, schema: { body: codeRequest, response: { 204: noContent } } },
    async (request, reply) => {
      await requestSignInCode(parts, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { config: { roles: 'anyone' }, schema: { body: codeAnswer, response: { 200: signedIn } } },
    (request) => signIn(parts, request.body, request.ip),
  );

  app.post(
    '/auth/sign-out',
    { config: { roles: 'signed-in' }, schema: { response: { 204: noContent } } },
    async (request, reply) => {
      await signOut(parts.db, request.user, request.sessionId, parts.now());
      return reply.code(204).send();
    },
  );
}
