import { expect, test } from 'vitest';
import {
  addDoctor,
  addSlots,
  givenDoctorWithSlots,
  givenRequest,
  scheduleOf,
  slotStatuses,
} from '@/tests/support/care';
import { newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

async function slotsInBerlin(pattern) {
  const staff = await newStaff(server, { timeZone: 'Europe/Berlin' });
  const doctor = await addDoctor(staff);
  await addSlots(staff, doctor, pattern);
  return scheduleOf(staff, doctor);
}

test.each([
  ['2027-03-22', '2027-03-22T08:00:00.000Z', '2027-03-29T07:00:00.000Z'],
  ['2027-10-25', '2027-10-25T07:00:00.000Z', '2027-11-01T08:00:00.000Z'],
])('Mondays at 09:00 from %s keep their clock time across the clock change', async (firstDay, before, after) => {
  expect(await slotsInBerlin({ weekdays: [1], minutes: 60, firstDay, weeks: 2 })).toMatchObject([
    { start: before, time: '09:00' },
    { start: after, time: '09:00' },
  ]);
});

test('on the night that the clocks go forward, no slot is in the lost hour or overlaps another', async () => {
  const slots = await slotsInBerlin({ weekdays: [0], from: '01:00', to: '04:20', minutes: 40, firstDay: '2027-03-28' });

  expect(slots.map(({ time }) => time)).toEqual(['01:00', '01:40', '03:40']);
});

test('times that overlap existing slots are left out and counted', async () => {
  const { staff, doctor } = await givenDoctorWithSlots(server);

  const { body } = await addSlots(staff, doctor, { from: '08:30', to: '10:30', minutes: 30 });

  expect(body).toEqual({ added: 2, overlapping: 2 });
});

test('two patterns sent at once leave no overlap', async () => {
  const staff = await newStaff(server);
  const doctor = await addDoctor(staff);

  await Promise.all([addSlots(staff, doctor), addSlots(staff, doctor, { from: '09:10', to: '10:10' })]);

  expect(await scheduleOf(staff, doctor)).toHaveLength(3);
});

test.each([
  ['firstDay', { firstDay: '2026-12-01' }],
  ['weeks', { from: '00:00', to: '23:00', minutes: 5, weeks: 26 }],
])('a pattern that is all past or too large is refused at %s', async (field, pattern) => {
  const { staff, doctor } = await givenDoctorWithSlots(server);

  expect((await addSlots(staff, doctor, pattern)).body.fields).toHaveProperty(field);
});

test('a blocked slot can be opened again', async () => {
  const given = await givenDoctorWithSlots(server);
  await Promise.all(given.slots.map(({ id }) => given.staff.patch(`/slots/${id}`, { status: 'blocked' })));

  await given.staff.patch(`/slots/${given.slots[0].id}`, { status: 'open' });

  expect(await slotStatuses(given)).toEqual(['open', 'blocked', 'blocked']);
});

test.each(['blocked', 'open'])('a requested slot cannot be made %s', async (status) => {
  const { staff, slots } = await givenRequest(server);

  expect((await staff.patch(`/slots/${slots[0].id}`, { status })).body.code).toBe('has_visit');
});

test('a requested slot names its appointment to staff', async () => {
  const { staff, doctor, appointment } = await givenRequest(server);

  const slots = await scheduleOf(staff, doctor);

  expect(slots.map(({ appointmentId }) => appointmentId)).toEqual([appointment.id, null, null]);
});

test('removing the unused slots keeps a requested one', async () => {
  const given = await givenRequest(server);

  await given.staff.delete(`/workplace/doctors/${given.doctor.id}/slots`);

  expect(await slotStatuses(given)).toEqual(['held']);
});

test('a cancelled appointment keeps its time when its slot is removed', async () => {
  const { staff, patient, doctor, url } = await givenRequest(server);
  await patient.post(`${url}/cancel`);

  await staff.delete(`/workplace/doctors/${doctor.id}/slots`);

  expect((await patient.get(url)).body).toMatchObject({ slotId: null, date: '2027-01-08', time: '09:00' });
});
