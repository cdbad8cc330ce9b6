import { MINUTE_MS } from '@halewise/core/time/durations';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { dispatchOn, HOME } from '@/tests/support/dispatch';
import { startTestServer } from '@/tests/support/test-server';
import { users } from '../users/tables';
import { ambulanceRequests } from './tables';
import { tidyDispatchJob } from './tidy-job';

const server = await startTestServer();
const { crewOnDuty, newRequest, requestThatIs } = dispatchOn(server);

describe('making a request', () => {
  test('needs only a position', async () => {
    const patient = await server.newUser();

    expect((await patient.post('/ambulance', HOME)).body).toMatchObject({ ...HOME, status: 'requested', note: '' });
  });

  test('twice at once makes one', async () => {
    const patient = await server.newUser();

    const [first, second] = await Promise.all([patient.post('/ambulance', HOME), patient.post('/ambulance', HOME)]);

    expect(second.body).toMatchObject({ id: first.body.id, status: 'requested' });
    expect(await server.db.$count(ambulanceRequests)).toBe(1);
  });

  test('is not repeated by a copy that arrives after the cancellation', async () => {
    const { patient, id } = await requestThatIs('cancelled');

    await patient.post('/ambulance', { ...HOME, id });

    expect((await patient.get('/ambulance/open')).body).toEqual({ id: null });
  });

  test('is possible again once the last one is over', async () => {
    const { patient } = await requestThatIs('done');

    expect((await patient.post('/ambulance', HOME)).body.status).toBe('requested');
  });

  test("with another person's id reveals nothing of theirs", async () => {
    const { id } = await newRequest();
    const other = await server.newUser();

    expect((await other.post('/ambulance', { ...HOME, id })).status).toBe(404);
  });

  test.each([
    ['lat', 91],
    ['note', 'a'.repeat(501)],
    ['callBackNumber', 'call me'],
  ])('with a bad %s is refused, naming it', async (field, value) => {
    const patient = await server.newUser();

    expect((await patient.post('/ambulance', { ...HOME, [field]: value })).body.fields).toHaveProperty(field);
  });
});

describe('a request that nobody takes', () => {
  test.each([
    [29, { status: 'requested', ending: null }],
    [30, { status: 'cancelled', ending: 'lapsed' }],
  ])('after %i minutes is %o', async (minutes, expected) => {
    const { seen } = await newRequest();

    server.passTime(minutes * MINUTE_MS);

    expect(await seen()).toMatchObject(expected);
  });

  test('cannot be accepted after 30 minutes', async () => {
    const { crew, url } = await requestThatIs('requested');
    server.passTime(30 * MINUTE_MS);

    expect((await crew.post(`${url}/accept`)).status).toBe(409);
  });

  test('does not stand in the way of a new one', async () => {
    const { patient } = await newRequest();
    server.passTime(30 * MINUTE_MS);

    expect((await patient.post('/ambulance', HOME)).body).toMatchObject({ status: 'requested', note: '' });
  });

  test('is closed and its card erased even if nobody looks again', async () => {
    await newRequest();
    server.passTime(30 * MINUTE_MS);

    await tidyDispatchJob.run(server.parts);

    expect(await server.db.select().from(ambulanceRequests)).toMatchObject([{ ending: 'lapsed', card: null }]);
  });
});

describe('a free crew nearby', () => {
  async function isThereOne() {
    const patient = await server.newUser();
    return (await patient.get(`/ambulance/cover?lat=${HOME.lat}&lng=${HOME.lng}`)).body.hasFreeCrew;
  }

  test.each([
    ['29 km', -34.64, true],
    ['31 km', -34.62, false],
  ])('is counted or not at %s', async (_distance, lat, expected) => {
    await crewOnDuty({ ...HOME, lat });

    expect(await isThereOne()).toBe(expected);
  });

  test('is not one that has gone off duty', async () => {
    const crew = await crewOnDuty();
    await crew.put('/dispatch/duty', { isOnDuty: false });

    expect(await isThereOne()).toBe(false);
  });

  test('is not one whose phone has gone silent', async () => {
    await crewOnDuty();
    server.passTime(3 * MINUTE_MS);

    expect(await isThereOne()).toBe(false);
  });

  test('is not one that has a job', async () => {
    await requestThatIs('accepted');

    expect(await isThereOne()).toBe(false);
  });

  test('is not one that has been suspended', async () => {
    const crew = await crewOnDuty();
    await server.db.update(users).set({ standing: 'suspended' }).where(eq(users.id, crew.user.id));

    expect(await isThereOne()).toBe(false);
  });

  test('puts a waiting request on offer', async () => {
    const { seen } = await requestThatIs('requested');

    expect((await seen()).isOnOffer).toBe(true);
  });

  test('that declines leaves the request on offer to nobody', async () => {
    const { crew, url, seen } = await requestThatIs('requested');

    await crew.post(`${url}/decline`);

    expect((await seen()).isOnOffer).toBe(false);
  });
});
