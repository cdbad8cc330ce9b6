import { facilities } from '@halewise/server/facilities/tables';
import { samplePdf } from './sample-files';

export const FACILITY = {
  name: 'Parque Laboratory',
  kind: 'lab',
  lat: -34.9,
  lng: -56.16,
  address: 'Avenida Italia 2400',
  phone: '+598 5550 0200',
  timeZone: 'America/Montevideo',
};

export const BLANK_PROFILE = { name: null, birthDate: null, sex: null };

/** A member of staff at a verified facility of their own. */
export async function newStaff(server, facility = {}) {
  const [{ id }] = await server.db
    .insert(facilities)
    .values({ ...FACILITY, verified: true, ...facility })
    .returning();
  return server.newUser({ name: 'Carla Staff', role: 'staff', facilityId: id });
}

export const newColleagueOf = (server, staff) => server.newUser({ role: 'staff', facilityId: staff.user.facilityId });

/** Every upload claims to be a PDF, whatever it holds. */
export async function upload(server, { token }, content, query = {}) {
  const payload = new FormData();
  payload.append('file', new Blob([content], { type: 'application/pdf' }), 'report.pdf');
  const headers = { authorization: `Bearer ${token}` };
  const response = await server.app.inject({ method: 'POST', url: '/files', query, payload, headers });
  return { status: response.statusCode, body: response.json() };
}

export const lookUp = (staff, { user }, typed = {}) =>
  staff.post('/look-ups', { code: user.patientCode, birthDate: user.birthDate, ...typed });

export async function publish(server, staff, patient, { content = samplePdf(), ...details } = {}) {
  return staff.post('/records', {
    lookUpId: (await lookUp(staff, patient)).body.lookUpId,
    fileKey: (await upload(server, staff, content)).body.key,
    type: 'lab_report',
    title: 'Full blood count',
    issuedAt: '2027-01-06',
    ...details,
  });
}

export async function givenRecord(server, details = {}) {
  const [staff, patient] = [await newStaff(server), await server.newUser()];
  const { body: record } = await publish(server, staff, patient, details);
  return { staff, patient, record };
}
