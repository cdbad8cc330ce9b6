import { randomUUID } from 'node:crypto';
import { vitalLog } from '@halewise/core/vitals/reading';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneSignedInAs } from '../support/headless-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const inMonth = (number) => `2026-0${1 + (number % 3)}-15T08:00:00.000Z`;

/** What a person can do with a phone. `story` remembers which entries were saved and which deleted. */
const DEEDS = {
  async add({ phone, story, number }) {
    const id = randomUUID();
    await phone.logs.save(vitalLog, {
      id,
      type: 'hr',
      value1: number,
      unit: 'bpm',
      takenAt: inMonth(number),
      alertLevel: 'none',
    });
    story.saved.push(id);
  },
  edit: ({ phone, chosen, number }) =>
    chosen && phone.logs.save(vitalLog, { ...chosen, value1: number, takenAt: inMonth(number) }),
  remove: ({ phone, chosen, story }) =>
    chosen && story.deleted.add(chosen.id) && phone.logs.remove(vitalLog, chosen.id),
  sync: ({ phone }) => phone.reconnect(),
  goOffline: ({ phone }) => phone.device.isOnline.set(false),
  restart: ({ phone }) => phone.restart(),
  signInAgain: ({ phone, user }) => phone.signIn(user),
};

const steps = fc.array(
  fc.record({
    deed: fc.constantFrom('add', ...Object.keys(DEEDS)),
    phoneNumber: fc.nat(1),
    number: fc.integer({ min: 60, max: 100 }),
  }),
  { minLength: 15, maxLength: 40 },
);
const mishaps = fc.array(fc.constantFrom(null, null, null, 'lost request', 'lost reply', 500, 503, 429, 401), {
  minLength: 40,
  maxLength: 80,
});

async function live(plan, luck) {
  const patient = await server.newUser();
  const phones = [await phoneSignedInAs(server, patient.user), await phoneSignedInAs(server, patient.user)];
  const story = { saved: [], deleted: new Set() };
  for (const phone of phones) phone.mishap = () => luck.shift();

  for (const { deed, phoneNumber, number } of plan) {
    const phone = phones[phoneNumber];
    const chosen = phone.entries(vitalLog).find(({ id }) => id === story.saved[number % story.saved.length]);
    await DEEDS[deed]({ phone, story, number, chosen, user: patient.user });
  }

  luck.length = 0;
  for (const phone of [...phones, ...phones]) {
    await phone.signIn(patient.user);
    await phone.reconnect();
  }
  return { story, phones, onServer: (await patient.get('/vitals')).body.items.reverse() };
}

test('whatever is lost, refused or restarted, every saved entry is on the server once and both phones agree', async () => {
  const converges = fc.asyncProperty(steps, mishaps, async (plan, luck) => {
    const { story, phones, onServer } = await live(plan, [...luck]);

    expect(onServer.map(({ id }) => id).sort()).toEqual(story.saved.filter((id) => !story.deleted.has(id)).sort());
    expect(phones.map((phone) => phone.entries(vitalLog))).toEqual([onServer, onServer]);
  });

  await fc.assert(converges, { seed: 2027, numRuns: 25 });
});
