import { MINUTE_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { FIRST_SLOT_START, givenDoctorWithSlots, request, slotStatuses } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

const hold = (patient, slot) => patient.post(`/slots/${slot.id}/hold`);
const freeTimes = async (patient, doctor) =>
  (await patient.get(`/doctors/${doctor.id}/slots`)).body.items.map(({ time }) => time);

async function givenHold() {
  const given = await givenDoctorWithSlots(server);
  await hold(given.patient, given.slots[0]);
  return { ...given, other: await server.newUser() };
}

test('a held slot is not offered to others', async () => {
  const { other, doctor } = await givenHold();

  expect(await freeTimes(other, doctor)).toEqual(['09:20', '09:40']);
});

test('a held slot is still offered to its holder', async () => {
  const { patient, doctor } = await givenHold();

  expect(await freeTimes(patient, doctor)).toEqual(['09:00', '09:20', '09:40']);
});

test.each([
  [5 * MINUTE_MS - 1, 409],
  [5 * MINUTE_MS, 200],
])('%i ms into a hold, a request by someone else is answered %i', async (waitMs, status) => {
  const { other, slots } = await givenHold();

  server.passTime(waitMs);

  expect((await request(other, slots[0])).status).toBe(status);
});

test('picking another slot gives the first one back', async () => {
  const given = await givenHold();

  await hold(given.patient, given.slots[1]);

  expect(await slotStatuses(given)).toEqual(['open', 'held', 'open']);
});

test('a patient who picks three slots at once holds one', async () => {
  const given = await givenDoctorWithSlots(server);

  await Promise.all(given.slots.map((slot) => hold(given.patient, slot)));

  expect((await slotStatuses(given)).sort()).toEqual(['held', 'open', 'open']);
});

test('failing to get another slot keeps the first one', async () => {
  const given = await givenHold();
  await hold(given.other, given.slots[1]);

  await hold(given.patient, given.slots[1]);

  expect(await slotStatuses(given)).toEqual(['held', 'held', 'open']);
});

test.each([
  ['patient', 'open'],
  ['other', 'held'],
])('a hold that the %s gives back is %s', async (who, status) => {
  const given = await givenHold();

  await given[who].delete(`/slots/${given.slots[0].id}/hold`);

  expect((await slotStatuses(given))[0]).toBe(status);
});

test('a slot that has started cannot be held', async () => {
  const { patient, slots } = await givenDoctorWithSlots(server);

  server.setTime(FIRST_SLOT_START);

  expect((await hold(patient, slots[0])).body.code).toBe('slot_passed');
});

test('a slot that staff block is lost to its holder', async () => {
  const { staff, patient, slots } = await givenHold();

  await staff.patch(`/slots/${slots[0].id}`, { status: 'blocked' });

  expect((await request(patient, slots[0])).body.code).toBe('slot_taken');
});
