import { MINUTE_MS } from '@halewise/core/time/durations';
import { describe, expect, test } from 'vitest';
import { dispatchOn, HOME } from '@/tests/support/dispatch';
import { CARD } from '@/tests/support/emergency-card';
import { START, startTestServer } from '@/tests/support/test-server';
import { ambulanceRequests } from './tables';

const server = await startTestServer();
const { crewOnDuty, newRequest, requestThatIs } = dispatchOn(server);

describe('a waiting request', () => {
  test('is offered with its place, distance, time and note, and nothing else', async () => {
    const { crew, id } = await requestThatIs('requested');

    expect((await crew.board()).offers).toEqual([
      { id, ...HOME, metres: expect.closeTo(2224, 0), createdAt: START, note: 'Chest pain' },
    ]);
  });

  test('is not offered to a crew in another town', async () => {
    await newRequest();
    const distant = await crewOnDuty({ lat: -31.4, lng: -57.9 });

    expect((await distant.board()).offers).toEqual([]);
  });

  test('cannot be accepted from another town', async () => {
    const { url } = await newRequest();
    const distant = await crewOnDuty({ lat: -31.4, lng: -57.9 });

    expect((await distant.post(`${url}/accept`)).status).toBe(404);
  });

  test('cannot be accepted off duty', async () => {
    const { crew, url } = await requestThatIs('requested');
    await crew.put('/dispatch/duty', { isOnDuty: false });

    expect((await crew.post(`${url}/accept`)).body.code).toBe('off_duty');
  });

  test('stays waiting when a crew that has a job tries to accept it', async () => {
    const { crew } = await requestThatIs('accepted');
    const { url, seen } = await newRequest();

    expect((await crew.post(`${url}/accept`)).body.code).toBe('has_job');
    expect((await seen()).status).toBe('requested');
  });
});

test.each([
  ['decline', 'requested'],
  ['hand-back', 'en_route'],
])('a %s hides the request from that crew alone', async (action, status) => {
  const { crew, id, url } = await requestThatIs(status);
  const other = await crewOnDuty();

  await crew.post(`${url}/${action}`);

  expect(await crew.board()).toMatchObject({ offers: [], job: null });
  expect((await other.board()).offers).toMatchObject([{ id }]);
});

test('a job that is handed back has another 30 minutes to find a crew', async () => {
  const { crew, url, seen } = await requestThatIs('en_route');
  server.passTime(40 * MINUTE_MS);

  await crew.post(`${url}/hand-back`);
  server.passTime(29 * MINUTE_MS);

  expect(await seen()).toMatchObject({ status: 'requested', wasHandedBack: true, unitName: null, crewLat: null });
});

test('a crew that goes off duty keeps its job', async () => {
  const { crew, id } = await requestThatIs('en_route');

  expect((await crew.put('/dispatch/duty', { isOnDuty: false })).body).toMatchObject({ isOnDuty: false, job: { id } });
});

describe('the emergency card', () => {
  test('reaches the accepting crew, with the name and the number', async () => {
    const { crew } = await requestThatIs('accepted');

    expect((await crew.board()).job).toMatchObject({
      card: CARD,
      patientName: 'Ana Test',
      callBackNumber: '099 123 456',
    });
  });

  test('does not reach another crew', async () => {
    await requestThatIs('accepted');
    const other = await crewOnDuty();

    expect(await other.board()).toMatchObject({ job: null, offers: [] });
  });

  test.each(['done', 'cancelled'])('is erased when the job is %s', async (status) => {
    await requestThatIs(status);

    expect(await server.db.select().from(ambulanceRequests)).toMatchObject([{ card: null, callBackNumber: null }]);
  });
});

test.each([
  ['cancelled', 0, { outcome: 'cancelled' }],
  ['cancelled', 10, null],
  ['done', 0, null],
])('a job that was %s %i minutes ago is shown as called off: %o', async (status, minutes, calledOff) => {
  const { crew } = await requestThatIs(status);
  server.passTime(minutes * MINUTE_MS);

  expect(await crew.board()).toMatchObject({ job: null, calledOff });
});

test('a past job has its times and outcome, and nothing about the patient', async () => {
  const { crew } = await requestThatIs('done');

  expect((await crew.get('/dispatch/past-jobs')).body.items).toEqual([
    { id: expect.any(String), outcome: 'done', acceptedAt: START, arrivedAt: START, endedAt: START },
  ]);
});
