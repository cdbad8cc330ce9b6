import { randomUUID } from 'node:crypto';
import { vitalLog } from '@halewise/core/vitals/reading';
import { describe, expect, test, vi } from 'vitest';
import { phoneSignedInAs } from '../support/headless-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const takenAt = '2026-06-01T08:00:00Z';
const pulse = () => ({ id: randomUUID(), type: 'hr', value1: 70, unit: 'bpm', takenAt, alertLevel: 'none' });
const storedLogs = ({ disk }) => [...disk.stored.keys()].filter((key) => key.startsWith('log/'));

async function givenPhone() {
  const phone = await phoneSignedInAs(server, (await server.newUser()).user);
  await phone.logs.save(vitalLog, pulse());
  await phone.sync.run();
  return phone;
}

/** Signs out, and stalls for ever at the first removal from the disk. */
function beginSignOut(phone) {
  return new Promise((stalled) => {
    phone.device.storage.multiRemove = () => new Promise(() => stalled());
    void phone.session.signOut();
  });
}

describe('after a sign-out that was cut short', () => {
  async function givenRelaunched() {
    const phone = await givenPhone();
    await beginSignOut(phone);
    await phone.restart({ isOnline: false });
    return phone;
  }

  test('nobody is signed in', async () => {
    expect((await givenRelaunched()).state().session.user).toBeNull();
  });

  test('no entry is left on the disk', async () => {
    expect(storedLogs(await givenRelaunched())).toEqual([]);
  });
});

test('a write during a wipe is refused', async () => {
  const phone = await givenPhone();
  await beginSignOut(phone);

  await expect(phone.logs.save(vitalLog, pulse())).rejects.toThrow('Nobody is signed in');
});

test('a sign-out during a sync leaves no entry on the disk', async () => {
  const phone = await givenPhone();
  const signedOut = new Promise((resolve) => {
    phone.mishap = vi.fn().mockImplementationOnce(() => resolve(phone.session.signOut()));
  });

  await phone.logs.save(vitalLog, pulse());
  await Promise.all([signedOut, phone.sync.run()]);

  expect(storedLogs(phone)).toEqual([]);
});

test('a step that fails holds up no other', async () => {
  const phone = await givenPhone();
  const laterStep = vi.fn().mockResolvedValue();
  phone.session.onWipe(() => Promise.reject(new Error('The file is in use')));
  phone.session.onWipe(laterStep);

  await expect(phone.session.wipe()).rejects.toThrow('The file is in use');

  expect(laterStep).toHaveBeenCalled();
});
