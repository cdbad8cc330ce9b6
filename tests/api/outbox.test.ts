import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@halewise/core/time/durations';
import { measureReminderLog } from '@halewise/core/vitals/measure-reminder';
import { vitalLog } from '@halewise/core/vitals/reading';
import { describe, expect, test } from 'vitest';
import { phoneSignedInAs } from '../support/headless-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const pulse = (value1 = 70) => ({
  id: randomUUID(),
  type: 'hr',
  value1,
  unit: 'bpm',
  takenAt: '2026-06-01T08:00:00Z',
  alertLevel: 'none',
});

async function givenQueued(readings) {
  const patient = await server.newUser();
  const phone = await phoneSignedInAs(server, patient.user, { isOnline: false });
  await phone.logs.saveMany(vitalLog, readings);
  const onServer = async () => (await patient.get('/vitals')).body.items.map(({ value1 }) => value1).sort();
  return { patient, phone, onServer };
}

test.each([401, 408, 429, 500, 'lost request'])('queued readings are kept after %s', async (mishap) => {
  const { phone } = await givenQueued([pulse(), pulse(), pulse()]);
  phone.mishap = () => mishap;

  await phone.reconnect();

  expect(phone.unsent().map(({ refusal }) => refusal)).toEqual([undefined, undefined, undefined]);
});

test.each([401, 429])('after a %i and a new sign-in, each reading arrives once', async (status) => {
  const { patient, phone, onServer } = await givenQueued([pulse(61), pulse(62), pulse(63)]);
  phone.mishap = () => status;
  await phone.reconnect();

  phone.mishap = () => null;
  await phone.signIn(patient.user);

  expect(await onServer()).toEqual([61, 62, 63]);
});

test('a lost reply and three reconnections leave one row on each side', async () => {
  const { phone, onServer } = await givenQueued([pulse(70)]);
  const mishaps = ['lost reply'];
  phone.mishap = () => mishaps.shift();

  await phone.reconnect();
  await Promise.all([phone.reconnect(), phone.reconnect()]);

  expect([await onServer(), phone.entries(vitalLog).length, phone.unsent()]).toEqual([[70], 1, []]);
});

test('an item that always gets a 500 holds up no other log', async () => {
  const { phone, onServer } = await givenQueued([]);
  await phone.logs.save(measureReminderLog, { id: randomUUID(), type: 'bp', time: '08:00' });
  await phone.logs.saveMany(vitalLog, [pulse(61), pulse(62)]);
  phone.mishap = ({ url }) => (url.startsWith(measureReminderLog.path) ? 500 : null);

  await phone.reconnect();

  expect(await onServer()).toEqual([61, 62]);
});

test('a call is given up after 15 seconds', async () => {
  const { phone } = await givenQueued([]);
  const timeouts = new Set();
  phone.mishap = ({ timeout }) => void timeouts.add(timeout);

  await phone.reconnect();

  expect(timeouts).toEqual(new Set([15_000]));
});

describe('a refused reading', () => {
  async function givenOneRefused() {
    const refused = pulse(99);
    const queued = await givenQueued([pulse(61), refused, pulse(62)]);
    queued.phone.mishap = ({ data }) => (data?.includes('"value1":99') ? 422 : null);
    await queued.phone.reconnect();
    return { ...queued, refused };
  }

  test('does not take the rest of its batch with it', async () => {
    const { onServer } = await givenOneRefused();

    expect(await onServer()).toEqual([61, 62]);
  });

  test('stays listed with the reason', async () => {
    const { phone } = await givenOneRefused();

    expect(phone.unsent()).toMatchObject([{ entry: { value1: 99 }, refusal: 'The server said no.' }]);
  });

  test('is sent once it is mended', async () => {
    const { phone, refused, onServer } = await givenOneRefused();

    await phone.logs.save(vitalLog, { ...refused, value1: 63 });
    await phone.sync.run();

    expect(await onServer()).toEqual([61, 62, 63]);
  });

  test('leaves the phone when it is discarded', async () => {
    const { phone } = await givenOneRefused();

    await phone.logs.discard(phone.unsent()[0]);

    expect(phone.entries(vitalLog)).toHaveLength(2);
  });
});

describe('with a second phone', () => {
  async function givenSharedReading() {
    const reading = pulse(70);
    const { patient, phone } = await givenQueued([reading]);
    await phone.reconnect();
    return { reading, phone, other: await phoneSignedInAs(server, patient.user) };
  }

  test('an unsent edit wins over a pulled one', async () => {
    const { reading, phone, other } = await givenSharedReading();
    await other.logs.save(vitalLog, { ...reading, value1: 80 });
    await other.sync.run();
    phone.mishap = ({ method }) => (method === 'post' ? 500 : null);

    await phone.logs.save(vitalLog, { ...reading, value1: 90 });
    await phone.sync.run();

    expect(phone.entries(vitalLog)).toMatchObject([{ value1: 90 }]);
  });

  test("an edit wins over the version it was made from, though that phone's clock ran ahead", async () => {
    const { reading, phone, other } = await givenSharedReading();
    other.device.setTime(new Date(Date.now() + DAY_MS));
    await other.logs.save(vitalLog, { ...reading, value1: 80 });
    await other.sync.run();
    await phone.sync.run();

    await phone.logs.save(vitalLog, { ...reading, value1: 90 });
    await phone.sync.run();

    expect(phone.entries(vitalLog)).toMatchObject([{ value1: 90 }]);
  });

  test('a deletion wins over a later edit', async () => {
    const { reading, phone, other } = await givenSharedReading();
    await other.logs.remove(vitalLog, reading.id);
    await other.sync.run();

    await phone.logs.save(vitalLog, { ...reading, value1: 90 });
    await phone.sync.run();

    expect(phone.entries(vitalLog)).toEqual([]);
  });
});
