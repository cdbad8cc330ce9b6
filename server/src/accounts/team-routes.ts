import { invitationInput, receivedInvitations, team } from '@halewise/core/accounts/team';
import { idParams, noContent } from '@halewise/core/contracts/fields';
import { user } from '@halewise/core/users/user';
import type { Callers } from '../auth/access';
import type { App } from '../http/app';
import type { ServerParts } from '../parts';
import { acceptInvitation, cancelInvitation, invitationsTo, invite } from './invitations';
import { readTeam, removeColleague } from './team';

const config: { roles: Callers } = { roles: ['staff'] };
const deletion = { config, schema: { params: idParams, response: { 204: noContent } } };

export function teamRoutes(app: App, parts: ServerParts): void {
  const { db, now } = parts;

  app.get('/team', { config, schema: { response: { 200: team } } }, (request) => readTeam(db, request.user, now()));

  app.delete('/team/members/:id', deletion, async (request, reply) => {
    await removeColleague(db, request.user, request.params.id);
    return reply.code(204).send();
  });

  app.post(
    '/team/invitations',
    { config, schema: { body: invitationInput, response: { 204: noContent } } },
    async (request, reply) => {
      await invite(parts, request.user, request.body.email);
      return reply.code(204).send();
    },
  );

  app.delete('/team/invitations/:id', deletion, async (request, reply) => {
    await cancelInvitation(db, request.user, request.params.id);
    return reply.code(204).send();
  });

  app.get(
    '/me/invitations',
    { config: { roles: 'signed-in' }, schema: { response: { 200: receivedInvitations } } },
    async (request) => ({ items: await invitationsTo(db, request.user.id, now()) }),
  );

  app.post(
    '/me/invitations/:id/accept',
    { config: { roles: 'signed-in' }, schema: { params: idParams, response: { 200: user } } },
    (request) => acceptInvitation(db, request.user.id, request.params.id, now()),
  );
}
