import { HOUR_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { dispatchOn } from '@/tests/support/dispatch';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const { crewOnDuty, requestThatIs } = dispatchOn(server);

test.each([
  ['requested', 200, 'accepted'],
  ['accepted', 409, 'accepted'],
  ['en_route', 409, 'en_route'],
  ['on_scene', 409, 'on_scene'],
  ['done', 409, 'done'],
  ['cancelled', 409, 'cancelled'],
])('a free crew accepts a request that is %s: %i, and it is %s', async (before, answer, after) => {
  const { url, seen } = await requestThatIs(before);
  const crew = await crewOnDuty();

  expect((await crew.post(`${url}/accept`)).status).toBe(answer);
  expect((await seen()).status).toBe(after);
});

test.each([
  ['accept', 'accepted', 200, 'accepted'],
  ['accept', 'en_route', 200, 'en_route'],
  ['set-off', 'requested', 404, 'requested'],
  ['set-off', 'accepted', 200, 'en_route'],
  ['set-off', 'en_route', 200, 'en_route'],
  ['set-off', 'on_scene', 409, 'on_scene'],
  ['set-off', 'done', 404, 'done'],
  ['set-off', 'cancelled', 404, 'cancelled'],
  ['arrive', 'requested', 404, 'requested'],
  ['arrive', 'accepted', 409, 'accepted'],
  ['arrive', 'en_route', 200, 'on_scene'],
  ['arrive', 'on_scene', 200, 'on_scene'],
  ['arrive', 'done', 404, 'done'],
  ['arrive', 'cancelled', 404, 'cancelled'],
  ['finish', 'requested', 404, 'requested'],
  ['finish', 'accepted', 409, 'accepted'],
  ['finish', 'en_route', 409, 'en_route'],
  ['finish', 'on_scene', 200, 'done'],
  ['finish', 'done', 404, 'done'],
  ['finish', 'cancelled', 404, 'cancelled'],
  ['hand-back', 'requested', 404, 'requested'],
  ['hand-back', 'accepted', 200, 'requested'],
  ['hand-back', 'en_route', 200, 'requested'],
  ['hand-back', 'on_scene', 409, 'on_scene'],
  ['hand-back', 'done', 404, 'done'],
  ['hand-back', 'cancelled', 404, 'cancelled'],
])('its crew sends %s for a request that is %s: %i, and it is %s', async (action, before, answer, after) => {
  const { crew, url, seen } = await requestThatIs(before);

  expect((await crew.post(`${url}/${action}`)).status).toBe(answer);
  expect((await seen()).status).toBe(after);
});

test.each([
  ['requested', 200, 'cancelled'],
  ['accepted', 200, 'cancelled'],
  ['en_route', 200, 'cancelled'],
  ['on_scene', 409, 'on_scene'],
  ['done', 409, 'done'],
  ['cancelled', 200, 'cancelled'],
])('the patient cancels a request that is %s: %i, and it is %s', async (before, answer, after) => {
  const { patient, url, seen } = await requestThatIs(before);

  expect((await patient.post(`${url}/cancel`)).status).toBe(answer);
  expect((await seen()).status).toBe(after);
});

test.each([
  ['requested', 404, 'requested'],
  ['accepted', 204, 'cancelled'],
  ['en_route', 204, 'cancelled'],
  ['on_scene', 204, 'done'],
  ['done', 404, 'done'],
  ['cancelled', 404, 'cancelled'],
])('a moderator closes a silent request that is %s: %i, and it is %s', async (before, answer, after) => {
  const { id, seen } = await requestThatIs(before);
  const moderator = await server.newUser({ role: 'moderator' });
  server.passTime(HOUR_MS / 4);

  expect((await moderator.post(`/stuck-jobs/${id}/close`, { reason: 'Phone lost' })).status).toBe(answer);
  expect((await seen()).status).toBe(after);
});

test.each([
  ['set-off', 'accepted'],
  ['arrive', 'en_route'],
  ['finish', 'on_scene'],
  ['hand-back', 'accepted'],
])('another crew cannot send %s for a job that is %s', async (action, status) => {
  const { url } = await requestThatIs(status);
  const other = await crewOnDuty();

  expect((await other.post(`${url}/${action}`)).status).toBe(404);
});

test('another patient cannot cancel a request', async () => {
  const { url } = await requestThatIs('requested');
  const other = await server.newUser();

  expect((await other.post(`${url}/cancel`)).status).toBe(404);
});
