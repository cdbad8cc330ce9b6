import { inspect } from 'node:util';
import { rateCounts } from '@halewise/server/rate-limits/tables';
import { beforeEach, expect, test } from 'vitest';
import { seedDemo } from '@/dev/demo/seed';
import { takeTour } from '@/dev/tour/tour';
import { addressOf } from '@/dev/tour/visitor';
import { BAD_BODIES, oddValues, spoiltCalls, wrongValues } from '@/tests/support/bad-input';
import { startTestServer } from '@/tests/support/test-server';

// These are noted but not sent, so that the tour's ids and sessions stay real.
const DESTRUCTIVE = /^DELETE|sign-out$|deletion$/;

const server = await startTestServer();

async function send({ raw, ...call }) {
  const isForm = call.body instanceof FormData;
  const payload = isForm ? call.body : (raw ?? JSON.stringify(call.body));
  const type = payload && !isForm ? { 'content-type': 'application/json' } : {};
  const headers = { authorization: `Bearer ${call.token}`, ...type };
  const response = await server.app.inject({ ...addressOf(call), headers, payload });
  return { status: response.statusCode, body: response.headers['content-type']?.includes('json') && response.json() };
}

// The tour leaves this out, because a server need not have a map.
const tile = { route: 'GET /tiles/:theme/:z/:x/:y.png', params: { theme: 'light', z: 1, x: 0, y: 0 } };
const goodCalls = new Map([[tile.route, tile]]);

await seedDemo(server.parts);
await takeTour({
  ...server.parts,
  lastMailedCode: () => server.lastCodeFor(server.sentMail.at(-1).to),
  async send(call) {
    goodCalls.set(call.route, call);
    if (DESTRUCTIVE.test(call.route)) return;
    const { status, body } = await send(call);
    if (status >= 300) throw new Error(`${call.route} refused a good call: ${inspect(body)}`);
    return body;
  },
});

const { paths } = server.app.swagger();
const routes = server.app.declaredRoutes
  .filter(({ method }) => method !== 'HEAD')
  .map(({ method, url }) => [`${method} ${url}`, paths[url.replaceAll(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]]);
const withBody = routes.filter(([, operation]) => operation?.requestBody);
const withInput = routes.filter(([, operation]) => operation?.requestBody ?? operation?.parameters);

const answersTo = (calls) =>
  Promise.all(
    calls.map(async (call) => ({
      field: call.field,
      sent: JSON.stringify(call.sent).slice(0, 60),
      ...(await send(call)),
    })),
  );

const isClearRefusal = ({ status, body }) => [400, 413, 414].includes(status) && body.code && body.message;

beforeEach(async () => {
  await server.db.delete(rateCounts);
});

test('every route has a good call to spoil', () => {
  expect(routes.map(([route]) => route).filter((route) => !goodCalls.has(route))).toEqual([]);
});

test.each(withInput)('%s clearly refuses each wrong value', async (route, operation) => {
  const answers = await answersTo(spoiltCalls(operation, goodCalls.get(route), wrongValues));

  expect(answers.filter((answer) => !isClearRefusal(answer))).toEqual([]);
});

test.each(withBody)('%s clearly refuses a broken, huge or deeply nested body', async (route) => {
  const answers = await answersTo(BAD_BODIES.map((raw) => ({ ...goodCalls.get(route), sent: raw.slice(0, 20), raw })));

  expect(answers.filter((answer) => !isClearRefusal(answer))).toEqual([]);
});

test.each(withInput)('%s never fails on an odd value', async (route, operation) => {
  const answers = await answersTo(spoiltCalls(operation, goodCalls.get(route), oddValues));

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
});
