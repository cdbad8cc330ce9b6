import { randomUUID } from 'node:crypto';
import { givenDoctorWithSlots } from './care';
import { CARD } from './emergency-card';
import { publish, upload } from './records';
import { aMark, aReminder } from './reminders';
import { sampleJpeg, samplePdf } from './sample-files';
import { START } from './test-server';

export const PLACE = { lat: -34.901234, lng: -56.165678 };

async function succeed(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`A step of the story was refused: ${body.message}`);
  return body;
}

export const addEntry = (patient, path, entry) => succeed(patient.post(path, { id: randomUUID(), ...entry }));

export async function addDocument(server, patient, title, contents) {
  const files = await Promise.all(contents.map((content) => succeed(upload(server, patient, content))));
  return addEntry(patient, '/documents', { kind: 'prescription', title, date: '2027-01-03', files });
}

async function keepLogs(patient) {
  const add = (path, entry) => addEntry(patient, path, entry);
  await add('/vitals', { type: 'bp', value1: 151, value2: 97, unit: 'mmHg', takenAt: START, note: 'Dizzy since noon' });
  await add('/health-profiles', {
    allergies: [{ kind: 'other', key: 'Latex', name: 'Latex' }],
    conditions: ['asthma'],
  });
  await add('/emergency-contacts', { contact: { name: 'Ximeno', relation: 'Brother', phone: '099 555 111' } });
  await add('/pregnancies', { lmpDate: '2026-10-29' });
  const baby = await add('/babies', { name: 'Yolanda', birthDate: '2025-09-01', sex: 'female', ownerGaveBirth: true });
  await add('/growth-entries', { babyId: baby.id, date: '2025-10-13', weightKg: 4.6, vaccines: ['dtp-1'] });
  await add('/dose-marks', aMark(await add('/reminders', aReminder()), '2027-01-05T08:00'));
}

async function visitAndReview(server, { staff, doctor }, patient, slot, stars) {
  const visit = await succeed(patient.post('/appointments', { slotId: slot.id, reason: 'Swollen ankles' }));
  await succeed(staff.post(`/appointments/${visit.id}/confirm`));
  server.setTime(slot.start);
  await succeed(staff.post(`/appointments/${visit.id}/complete`));
  await succeed(patient.put(`/reviews/doctor/${doctor.id}`, { stars, text: 'She listened' }));
  await succeed(patient.put(`/reviews/facility/${staff.user.facilityId}`, { stars, text: '' }));
}

/**
 * A patient who has used every feature, and still has a booking, a held slot and an ambulance request open.
 * She gave one star to a doctor, a facility and a toilet, and her `neighbour` gave each five.
 */
export async function givenPatientOfEveryFeature(server) {
  const { patient: neighbour, ...clinic } = await givenDoctorWithSlots(server, { to: '11:00' });
  const patient = await server.newUser({ name: `Zenobia ${randomUUID()}` });
  const contents = { prescription: sampleJpeg(), unattached: samplePdf(), report: samplePdf() };

  await keepLogs(patient);
  await addDocument(server, patient, 'Insulin prescription', [contents.prescription]);
  await succeed(upload(server, patient, contents.unattached));
  const record = await succeed(publish(server, clinic.staff, patient, { content: contents.report }));
  const symptoms = [{ id: 'headache', durationHours: 5, severity: 'mild' }];
  await succeed(patient.post('/symptom-checks', { age: 36, sex: 'female', symptoms }));
  await succeed(patient.get('/drugs?q=warfarin'));
  await succeed(patient.get('/drugs/warfarin'));
  await succeed(patient.post('/interactions/check', { drugIds: ['warfarin', 'ibuprofen'] }));
  await succeed(patient.get(`/doctors?lat=${PLACE.lat}&lng=${PLACE.lng}&specialty=obstetrics`));

  await visitAndReview(server, clinic, patient, clinic.slots[0], 1);
  await visitAndReview(server, clinic, neighbour, clinic.slots[1], 5);
  await succeed(patient.post('/appointments', { slotId: clinic.slots[2].id, reason: 'Swollen ankles' }));
  await succeed(patient.post(`/slots/${clinic.slots[3].id}/hold`));
  await succeed(
    patient.post('/ambulance', { ...PLACE, note: 'Chest pain', callBackNumber: '099 123 456', card: CARD }),
  );

  const toilet = await succeed(patient.post('/toilets', { ...PLACE, name: 'Market', paid: false, accessible: true }));
  await succeed(patient.post(`/toilets/${toilet.id}/rating`, { stars: 1, comment: 'No soap' }));
  await succeed(neighbour.post(`/toilets/${toilet.id}/rating`, { stars: 5, comment: 'Spotless' }));
  const comments = await succeed(patient.get(`/toilets/${toilet.id}/comments`));
  const itemId = comments.items.find(({ text }) => text === 'Spotless').id;
  await succeed(patient.post('/reports', { kind: 'toilet_comment', itemId, reason: 'untrue' }));

  return { ...clinic, patient, neighbour, record, toilet, contents };
}
