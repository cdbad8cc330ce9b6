import { expect, test } from 'vitest';
import { FRIDAY_MORNING, givenDoctorWithSlots, givenRequest, request } from '@/tests/support/care';
import { FACILITY, newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

const DOCTOR = { name: 'Dr Inés Rocha', specialty: 'urology' };
const addressIn = (path, { doctor, slots, appointment }) =>
  path.replace('DOCTOR', doctor.id).replace('SLOT', slots[1].id).replace('VISIT', appointment.id);

test.each([
  ['GET', '/appointments/VISIT'],
  ['POST', '/appointments/VISIT/confirm'],
  ['PUT', '/workplace/doctors/DOCTOR', DOCTOR],
  ['POST', '/workplace/doctors/DOCTOR/retire'],
  ['POST', '/workplace/doctors/DOCTOR/slots', FRIDAY_MORNING],
  ['DELETE', '/workplace/doctors/DOCTOR/slots'],
  ['PATCH', '/slots/SLOT', { status: 'blocked' }],
])("%s %s is not found by another facility's staff", async (method, path, body = undefined) => {
  const [given, outsider] = [await givenRequest(server), await newStaff(server)];

  expect((await outsider.call(method, addressIn(path, given), body)).status).toBe(404);
});

test.each(['/workplace/requests', '/workplace/doctors', '/workplace/doctors/DOCTOR/slots'])(
  "%s lists nothing of another facility's",
  async (path) => {
    const [given, outsider] = [await givenRequest(server), await newStaff(server)];

    expect((await outsider.get(addressIn(path, given))).body.items).toEqual([]);
  },
);

test.each([
  ['GET', '/appointments/VISIT'],
  ['POST', '/appointments/VISIT/cancel'],
])('%s %s is not found by another patient', async (method, path) => {
  const [given, outsider] = [await givenRequest(server), await server.newUser()];

  expect((await outsider.call(method, addressIn(path, given))).status).toBe(404);
});

test('a fee needs its currency', async () => {
  const staff = await newStaff(server);

  expect((await staff.post('/workplace/doctors', { ...DOCTOR, fee: 40 })).body.fields).toHaveProperty('currency');
});

test('a retired doctor cannot be booked', async () => {
  const { staff, patient, doctor, slots } = await givenDoctorWithSlots(server);

  await staff.post(`/workplace/doctors/${doctor.id}/retire`);

  expect((await request(patient, slots[0])).status).toBe(404);
});

test('a doctor who is brought back has their slots again', async () => {
  const { staff, doctor } = await givenDoctorWithSlots(server);
  await staff.post(`/workplace/doctors/${doctor.id}/retire`);

  expect((await staff.post(`/workplace/doctors/${doctor.id}/reinstate`)).body.nextFree).toMatchObject({
    time: '09:00',
  });
});

test('a doctor whom a patient expects to see cannot be retired', async () => {
  const { staff, doctor } = await givenRequest(server);

  expect((await staff.post(`/workplace/doctors/${doctor.id}/retire`)).body.code).toBe('has_visits');
});

test('a facility is found under its new name at its new pin', async () => {
  const { staff, patient } = await givenDoctorWithSlots(server);

  await staff.put('/workplace', { ...FACILITY, name: 'Clínica del Sur', lat: 10, lng: 10 });

  expect((await patient.get('/facilities?lat=10&lng=10&q=clinica')).body.items).toMatchObject([
    { name: 'Clínica del Sur' },
  ]);
});

test('the time zone cannot change under slots that are still ahead', async () => {
  const { staff } = await givenDoctorWithSlots(server);

  expect((await staff.put('/workplace', { ...FACILITY, timeZone: 'Europe/Berlin' })).body.fields).toHaveProperty(
    'timeZone',
  );
});

test('a doctor who is saved twice under one id is listed once', async () => {
  const staff = await newStaff(server);
  const { id } = (await staff.post('/workplace/doctors', DOCTOR)).body;

  await staff.post('/workplace/doctors', { ...DOCTOR, id });

  expect((await staff.get('/workplace/doctors')).body.items).toHaveLength(1);
});

test("a new doctor cannot take the id of another facility's", async () => {
  const [{ doctor }, outsider] = [await givenDoctorWithSlots(server), await newStaff(server)];

  expect((await outsider.post('/workplace/doctors', { ...DOCTOR, id: doctor.id })).status).toBe(404);
});
