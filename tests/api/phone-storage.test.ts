import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@halewise/core/time/durations';
import { vitalLog } from '@halewise/core/vitals/reading';
import { revokeSessions } from '@halewise/server/auth/sessions';
import { sessions } from '@halewise/server/auth/tables';
import { writeEntries } from '@halewise/server/logs/write';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { phoneSignedInAs } from '../support/headless-phone';
import { callerOf, startTestServer } from '../support/test-server';

const server = await startTestServer();

const fail = () => Promise.reject(new Error('The disk failed'));

function pulse(hoursAgo = 0) {
  const takenAt = new Date(Date.parse('2026-06-01') - hoursAgo * HOUR_MS).toISOString();
  return {
    id: randomUUID(),
    type: 'hr',
    value1: 70,
    unit: 'bpm',
    takenAt,
    editedAt: takenAt,
    alertLevel: 'none',
    note: 'dizzy spell',
  };
}
const pulses = (count, hoursApart) => Array.from({ length: count }, (_, turn) => pulse(turn * hoursApart));

async function givenPhone({ synced = [pulse()], queued = [pulse()] } = {}) {
  const patient = await server.newUser();
  await writeEntries(server.db, patient.user.id, vitalLog, synced);
  const phone = await phoneSignedInAs(server, patient.user, { isOnline: false });
  await phone.logs.saveMany(vitalLog, queued);
  return { patient, phone };
}

const longestValue = ({ disk }) => Math.max(...[...disk.stored.values()].map(({ length }) => length));

test('three years of entries and five queued writes return after a restart', async () => {
  const { phone } = await givenPhone({ synced: pulses(15_330, 24 / 14), queued: pulses(5, 1) });

  await phone.restart();

  expect([phone.entries(vitalLog).length, phone.unsent().length]).toEqual([15_335, 5]);
});

describe('with a crowded month and a long outbox', () => {
  const givenCrowdedPhone = () => givenPhone({ synced: pulses(5000, 0), queued: pulses(5000, 0) });

  test('no stored value nears 1 MB', async () => {
    const { phone } = await givenCrowdedPhone();

    expect(longestValue(phone)).toBeLessThan(500_000);
  });

  test('everything returns after a restart', async () => {
    const { phone } = await givenCrowdedPhone();

    await phone.restart();

    expect(phone.entries(vitalLog)).toHaveLength(10_000);
  });
});

test('nothing on the disk is readable without the key', async () => {
  const { phone } = await givenPhone();

  const onDisk = [...phone.disk.stored.values()].map((value) => value + Buffer.from(value, 'base64')).join();

  expect(onDisk).not.toMatch(/dizzy spell|Ana Test/);
});

test('a save that did not reach the disk says so', async () => {
  const { phone } = await givenPhone();
  phone.device.storage.setItem = fail;
  // Outside a release, redux-persist prints the failure too.
  onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore);

  await expect(phone.logs.save(vitalLog, pulse())).rejects.toThrow('This phone could not store that');
});

describe.each([
  ['the storage fails', (device) => Object.assign(device.storage, { getItem: fail })],
  ['the secure store fails', (device) => Object.assign(device.secureStore, { get: fail })],
  ['the key seems to be missing', (device) => Object.assign(device.secureStore, { get: async () => null })],
  ['a value does not decrypt', (device) => Object.assign(device, { cipher: { ...device.cipher, open: fail } })],
])('when at launch %s', (_case, tamper) => {
  test('the app knows that its data is unreadable', async () => {
    const { phone } = await givenPhone();

    await phone.restart({ tamper });

    expect(phone.state().status.storage).toBe('unreadable');
  });

  test('everything is there at the next launch', async () => {
    const { phone } = await givenPhone();
    await phone.restart({ tamper });

    await phone.restart();

    expect([phone.entries(vitalLog).length, phone.state().session.isExpired]).toEqual([2, false]);
  });
});

test('a fresh install clears the token that iOS kept', async () => {
  const { phone } = await givenPhone();
  phone.disk.stored.clear();

  await phone.restart();

  expect(phone.disk.secrets.has('token')).toBe(false);
});

describe('a second person on the same phone', () => {
  async function givenTakenOver() {
    const { patient: first, phone } = await givenPhone({ synced: [pulse()], queued: [pulse()] });
    const second = await server.newUser();
    await phone.signIn(second.user);
    await phone.restart({ isOnline: true });
    await phone.sync.run();
    return { first, second, phone };
  }

  test('sees nothing of the first', async () => {
    const { phone } = await givenTakenOver();

    expect(phone.entries(vitalLog)).toEqual([]);
  });

  test('sends none of their entries', async () => {
    const { second } = await givenTakenOver();

    expect((await second.get('/vitals')).body.items).toEqual([]);
  });
});

test('a phone that was signed out from elsewhere wipes itself', async () => {
  const { patient, phone } = await givenPhone();
  await revokeSessions(server.db, eq(sessions.userId, patient.user.id), new Date());

  await phone.reconnect();

  await expect.poll(() => [phone.state().session.user, phone.entries(vitalLog)]).toEqual([null, []]);
});

test('a sign-out made offline revokes the token on reconnecting', async () => {
  const { phone } = await givenPhone();
  const holder = callerOf(server.app, phone.disk.secrets.get('token'));
  phone.mishap = () => 'lost request';
  await phone.session.signOut();
  await phone.session.revokeEndedToken();

  phone.mishap = () => null;
  await phone.reconnect();

  await expect.poll(async () => (await holder.get('/me')).status).toBe(401);
});
