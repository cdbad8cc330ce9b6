import { HOUR_MS, MINUTE_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { dispatchOn, HOME, STATION } from '@/tests/support/dispatch';
import { START, startTestServer } from '@/tests/support/test-server';
import { tidyDispatchJob } from './tidy-job';

const server = await startTestServer();
const { crewOnDuty, requestThatIs } = dispatchOn(server);

const positionAt = (time, lat) => ({ lat, lng: -56.16, at: `2027-01-07T${time}.000Z` });

test('the patient sees where the crew is as soon as it accepts', async () => {
  const { seen } = await requestThatIs('accepted');

  expect(await seen()).toMatchObject({ crewLat: STATION.lat, crewLng: STATION.lng, crewAt: START });
});

test('an older position never replaces a newer', async () => {
  const { crew, url, seen } = await requestThatIs('en_route');
  server.passTime(MINUTE_MS);

  await crew.put(`${url}/position`, positionAt('10:00:10', -34.89));
  await crew.put(`${url}/position`, positionAt('10:00:05', -34.885));

  expect(await seen()).toMatchObject({ crewLat: -34.89, crewAt: '2027-01-07T10:00:10.000Z' });
});

test('an older position never replaces a newer between jobs either', async () => {
  const crew = await crewOnDuty();

  await crew.put('/dispatch/position', positionAt('09:59:55', -34.5));

  expect((await crew.board()).position).toMatchObject(STATION);
});

test('a position dated in the future does not shut out the next one', async () => {
  const { crew, url, seen } = await requestThatIs('en_route');
  await crew.put(`${url}/position`, positionAt('11:00:00', -34.885));
  server.passTime(MINUTE_MS);

  await crew.put(`${url}/position`, positionAt('10:00:55', -34.89));

  expect((await seen()).crewLat).toBe(-34.89);
});

test('another crew cannot move the marker', async () => {
  const { url, seen } = await requestThatIs('en_route');
  const other = await crewOnDuty();

  expect((await other.put(`${url}/position`, { lat: 0, lng: 0 })).status).toBe(404);
  expect((await seen()).crewLat).toBe(STATION.lat);
});

test.each([
  ['patient', 404],
  ['crew', 403],
  ['moderator', 403],
])('another %s cannot see the position', async (role, status) => {
  const { url } = await requestThatIs('en_route');
  const other = await server.newUser({ role });

  expect((await other.get(url)).status).toBe(status);
});

test('the patient sees no position once the job is over', async () => {
  const { crew, url, seen } = await requestThatIs('done');

  await crew.put(`${url}/position`, STATION);

  expect(await seen()).toMatchObject({ crewLat: null, crewLng: null });
});

test('a crew that finishes a job is on duty where the job ended', async () => {
  const { crew, url } = await requestThatIs('on_scene');
  await crew.put(`${url}/position`, HOME);

  expect((await crew.post(`${url}/finish`)).body.position).toMatchObject(HOME);
});

test('a duty that was never switched off is ended, and its position forgotten', async () => {
  const crew = await crewOnDuty();
  server.passTime(13 * HOUR_MS);

  await tidyDispatchJob.run(server.parts);

  expect(await crew.board()).toMatchObject({ isOnDuty: false, position: null });
});
