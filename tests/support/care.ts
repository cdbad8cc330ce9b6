import { newStaff } from './records';

/** Three slots on the day after the tests' clock, from 09:00 in Montevideo, which is 12:00 UTC. */
export const FRIDAY_MORNING = {
  weekdays: [5],
  from: '09:00',
  to: '10:00',
  minutes: 20,
  firstDay: '2027-01-08',
  weeks: 1,
};
export const FIRST_SLOT_START = '2027-01-08T12:00:00.000Z';

export async function addDoctor(staff, details = {}) {
  return (await staff.post('/workplace/doctors', { name: 'Dr Ana Ferreira', specialty: 'obstetrics', ...details }))
    .body;
}

export const addSlots = (staff, doctor, pattern = {}) =>
  staff.post(`/workplace/doctors/${doctor.id}/slots`, { ...FRIDAY_MORNING, ...pattern });

export const scheduleOf = async (staff, doctor) =>
  (await staff.get(`/workplace/doctors/${doctor.id}/slots`)).body.items;

export const slotStatuses = async ({ staff, doctor }) => (await scheduleOf(staff, doctor)).map(({ status }) => status);

export const request = (patient, slot) => patient.post('/appointments', { slotId: slot.id, reason: 'A check-up' });

export async function givenDoctorWithSlots(server, pattern = {}) {
  const staff = await newStaff(server);
  const doctor = await addDoctor(staff);
  await addSlots(staff, doctor, pattern);
  return { staff, doctor, slots: await scheduleOf(staff, doctor), patient: await server.newUser() };
}

export async function givenRequest(server) {
  const given = await givenDoctorWithSlots(server);
  const { body: appointment } = await request(given.patient, given.slots[0]);
  return { ...given, appointment, url: `/appointments/${appointment.id}` };
}

export async function givenConfirmedVisit(server) {
  const given = await givenRequest(server);
  await given.staff.post(`${given.url}/confirm`);
  return given;
}
