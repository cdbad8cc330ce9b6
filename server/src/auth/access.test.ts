import { randomUUID } from 'node:crypto';
import { role } from '@halewise/core/users/user';
import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';
import { buildServer } from '../build-server';

const server = await startTestServer();

const routes = server.app.declaredRoutes.filter(({ method }) => method !== 'HEAD');
const guarded = routes.filter(({ roles }) => roles !== 'anyone');
const visits = guarded.flatMap((route) => role.options.map((visitor) => ({ ...route, visitor })));
const isInvited = ({ roles, visitor }) => roles === 'signed-in' || roles.includes(visitor);
const visit = (caller, { method, url }) => caller.call(method, url.replaceAll(/:\w+/g, randomUUID()));

test('only sign-in, the service details and map tiles are open to anyone', () => {
  const open = routes.filter(({ roles, url }) => roles === 'anyone' && !url.startsWith('/tiles/'));

  expect(open.map(({ url }) => url).sort()).toEqual([
    '/auth/request-code',
    '/auth/verify',
    '/health',
    '/openapi.json',
    '/service',
  ]);
});

test.each(guarded)('$method $url turns a stranger away', async (route) => {
  expect((await visit(server.stranger, route)).status).toBe(401);
});

test.each(visits.filter((one) => !isInvited(one)))('$method $url is forbidden to a $visitor', async (route) => {
  const caller = await server.newUser({ role: route.visitor });

  expect((await visit(caller, route)).status).toBe(403);
});

test.each(visits.filter(isInvited))('$method $url admits a $visitor', async (route) => {
  const caller = await server.newUser({ role: route.visitor });

  expect(['sign_in_needed', 'forbidden', 'server_error']).not.toContain((await visit(caller, route)).body.code);
});

test.each(guarded.filter(({ roles }) => Array.isArray(roles)))(
  '$method $url stops a suspended account',
  async (route) => {
    const caller = await server.newUser({ role: route.roles[0], standing: 'suspended' });

    expect((await visit(caller, route)).status).toBe(403);
  },
);

test('a route that does not say who may call it is refused at start', async () => {
  const app = await buildServer(server.parts);

  expect(() => app.get('/careless', () => 'hello')).toThrow('does not declare who may call it');
});
