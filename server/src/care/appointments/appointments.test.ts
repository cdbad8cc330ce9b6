import { MINUTE_MS } from '@halewise/core/time/durations';
import { describe, expect, test } from 'vitest';
import {
  FIRST_SLOT_START,
  givenConfirmedVisit,
  givenDoctorWithSlots,
  givenRequest,
  request,
  slotStatuses,
} from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';
import { cancelLiveBookings, lapseRequestsJob } from './moves';

const server = await startTestServer();

const AWAY = { reason: 'The doctor is away' };
const listed = async (caller, url) => (await caller.get(url)).body.items;

describe('a request', () => {
  test('keeps its slot from others after the five minutes', async () => {
    const { slots } = await givenRequest(server);

    server.passTime(6 * MINUTE_MS);

    expect((await request(await server.newUser(), slots[0])).body.code).toBe('slot_taken');
  });

  test('is the only one that staff see for its slot', async () => {
    const { staff, slots, appointment } = await givenRequest(server);
    await request(await server.newUser(), slots[0]);

    server.passTime(30 * MINUTE_MS);

    expect(await listed(staff, '/workplace/requests')).toEqual([appointment]);
  });

  test('that is sent again gives the same appointment', async () => {
    const { patient, slots, appointment } = await givenRequest(server);

    expect((await request(patient, slots[0])).body).toEqual(appointment);
  });

  test('cannot overlap another visit of the same patient', async () => {
    const { patient } = await givenRequest(server);
    const elsewhere = await givenDoctorWithSlots(server, { from: '09:10' });

    expect((await request(patient, elsewhere.slots[0])).body.code).toBe('clashes');
  });

  test('past the twentieth is refused', async () => {
    const { patient, slots } = await givenDoctorWithSlots(server, { to: '16:00' });

    const answers = await Promise.all(slots.map((slot) => request(patient, slot)));

    expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ body: { code: 'too_many_visits' } }]);
  });

  test('lapses when its time comes', async () => {
    const { patient } = await givenRequest(server);

    server.setTime(FIRST_SLOT_START);

    expect(await listed(patient, '/appointments?when=past')).toMatchObject([{ status: 'lapsed' }]);
  });

  test('that lapses is told to the patient once', async () => {
    const { patient } = await givenRequest(server);
    server.setTime(FIRST_SLOT_START);

    await Promise.all([lapseRequestsJob.run(server.parts), lapseRequestsJob.run(server.parts)]);

    expect(await listed(patient, '/inbox')).toMatchObject([{ kind: 'appointment_lapsed' }]);
  });
});

describe.each([
  { move: 'confirm', given: givenRequest, slot: 'booked', notice: { kind: 'appointment_confirmed' } },
  { move: 'decline', given: givenRequest, slot: 'open', notice: { kind: 'appointment_declined', ...AWAY } },
  { move: 'call-off', given: givenConfirmedVisit, slot: 'open', notice: { kind: 'appointment_cancelled', ...AWAY } },
])('when staff $move', ({ move, given, slot, notice }) => {
  test(`the slot is ${slot}`, async () => {
    const visit = await given(server);

    await visit.staff.post(`${visit.url}/${move}`, AWAY);

    expect((await slotStatuses(visit))[0]).toBe(slot);
  });

  test('the patient hears through the inbox', async () => {
    const { staff, patient, url } = await given(server);

    await staff.post(`${url}/${move}`, AWAY);

    expect(await listed(patient, '/inbox')).toContainEqual(expect.objectContaining(notice));
  });
});

test('a decline needs a reason', async () => {
  const { staff, url } = await givenRequest(server);

  expect((await staff.post(`${url}/decline`, { reason: ' ' })).body.fields).toHaveProperty('reason');
});

test('a slot that a patient frees can be requested by another', async () => {
  const { patient, slots, url } = await givenConfirmedVisit(server);

  await patient.post(`${url}/cancel`);

  expect((await request(await server.newUser(), slots[0])).body.status).toBe('requested');
});

test("a late cancellation is refused with the facility's phone", async () => {
  const { patient, url } = await givenConfirmedVisit(server);

  server.setTime('2027-01-08T10:00:01Z');

  expect((await patient.post(`${url}/cancel`)).body.message).toContain('+598 5550 0200');
});

test('a cancellation that races a confirmation leaves the slot open', async () => {
  const given = await givenRequest(server);

  await Promise.all([given.staff.post(`${given.url}/confirm`), given.patient.post(`${given.url}/cancel`)]);

  expect((await slotStatuses(given))[0]).toBe('open');
});

test('a visit cannot be completed before it starts', async () => {
  const { staff, url } = await givenConfirmedVisit(server);

  expect((await staff.post(`${url}/complete`)).body.code).toBe('too_early');
});

test("the day's list follows the facility's clock", async () => {
  const { staff, patient, slots } = await givenDoctorWithSlots(server, { from: '23:00', to: '23:20' });
  await staff.post(`/appointments/${(await request(patient, slots[0])).body.id}/confirm`);

  expect(await listed(staff, '/workplace/visits?date=2027-01-08')).toMatchObject([
    { start: '2027-01-09T02:00:00.000Z' },
  ]);
});

test('past appointments come in pages, the latest first', async () => {
  const { patient, slots } = await givenDoctorWithSlots(server);
  await Promise.all(slots.map((slot) => request(patient, slot)));
  server.setTime('2027-01-09T00:00:00Z');

  const { nextCursor } = (await patient.get('/appointments?when=past&limit=1')).body;

  expect(await listed(patient, `/appointments?when=past&cursor=${nextCursor}`)).toMatchObject([
    { time: '09:20' },
    { time: '09:00' },
  ]);
});

test("cancelling all of a patient's bookings frees even a slot that is minutes away", async () => {
  const given = await givenConfirmedVisit(server);

  await cancelLiveBookings(server.db, given.patient.user.id, new Date('2027-01-08T11:55:00Z'));

  expect((await slotStatuses(given))[0]).toBe('open');
});
