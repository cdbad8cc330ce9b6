import { MINUTE_MS } from '@halewise/core/time/durations';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dispatchOn, STATION } from '@/tests/support/dispatch';
import { START, startTestServer } from '@/tests/support/test-server';
import { moderatorLog } from '../moderator-log/tables';
import { users } from '../users/tables';
import { tidyDispatchJob } from './tidy-job';
import { withdrawFromDispatch } from './withdraw';

const server = await startTestServer();
const { requestThatIs } = dispatchOn(server);
const moderator = await server.newUser({ role: 'moderator' });
const stuckJobs = async () => (await moderator.get('/stuck-jobs')).body.items;

test('a job whose crew has been silent for five minutes is listed, with no patient and no place', async () => {
  const { id } = await requestThatIs('en_route');
  server.passTime(5 * MINUTE_MS);

  expect(await stuckJobs()).toEqual([
    { id, status: 'en_route', unitName: 'Unit 4', crewPhone: '+598 5550 0104', updatedAt: START, lastHeardAt: START },
  ]);
});

test.each([
  [59, 0],
  [60, 1],
])('with a crew that sends positions and no new status for %i minutes, %i jobs are stuck', async (minutes, count) => {
  const { crew, url } = await requestThatIs('on_scene');
  server.passTime(minutes * MINUTE_MS);
  await crew.put(`${url}/position`, STATION);

  expect(await stuckJobs()).toHaveLength(count);
});

test('closing a job is logged with who and why', async () => {
  const { id } = await requestThatIs('en_route');
  server.passTime(5 * MINUTE_MS);

  await moderator.post(`/stuck-jobs/${id}/close`, { reason: 'Broken down' });

  expect(await server.db.select().from(moderatorLog)).toMatchObject([
    { moderatorId: moderator.user.id, action: 'closed_job', subject: 'Unit 4', reason: 'Broken down' },
  ]);
});

test("a suspended crew's job goes back to the other crews", async () => {
  const { crew, seen } = await requestThatIs('en_route');
  await server.db.update(users).set({ standing: 'suspended' }).where(eq(users.id, crew.user.id));

  await tidyDispatchJob.run(server.parts);

  expect(await seen()).toMatchObject({ status: 'requested', wasHandedBack: true });
});

test('the crew is called off even when the patient has since been erased', async () => {
  const { crew, patient } = await requestThatIs('en_route');

  await withdrawFromDispatch(server.db, patient.user.id, server.parts.now());
  await server.db.delete(users).where(eq(users.id, patient.user.id));

  expect((await crew.board()).calledOff).toMatchObject({ outcome: 'cancelled' });
});

test('a crew that signs out hands its job back', async () => {
  const { crew, seen } = await requestThatIs('en_route');

  await crew.post('/auth/sign-out');

  expect(await seen()).toMatchObject({ status: 'requested', wasHandedBack: true });
});

test('a patient who signs out still gets their ambulance', async () => {
  const { crew, patient } = await requestThatIs('en_route');

  await patient.post('/auth/sign-out');

  expect((await crew.board()).job).toMatchObject({ status: 'en_route' });
});
