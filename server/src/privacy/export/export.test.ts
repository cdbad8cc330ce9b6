import { eq } from 'drizzle-orm';
import { Fhir } from 'fhir';
import { expect, test } from 'vitest';
import { seedDemo } from '@/dev/demo/seed';
import { LOGINS } from '@/dev/logins';
import { dispatchOn } from '@/tests/support/dispatch';
import { addDocument, addEntry, givenPatientOfEveryFeature } from '@/tests/support/every-feature';
import { exportOf, signInByCode } from '@/tests/support/privacy';
import { givenRecord } from '@/tests/support/records';
import { aMark, aReminder, keptVersionOf } from '@/tests/support/reminders';
import { samplePdf } from '@/tests/support/sample-files';
import { START, startTestServer } from '@/tests/support/test-server';
import { files } from '../../files/tables';

const server = await startTestServer();
const dispatch = dispatchOn(server);
await seedDemo(server.parts);

const given = await givenPatientOfEveryFeature(server);
const zip = await exportOf(given.patient);

const linesOf = (file) => file.toString().trim().split('\r\n').slice(1);
const allTextOf = (exported) => Object.values(exported).join('\n');
const documentsIn = (exported) => Object.keys(exported).filter((path) => path.startsWith('documents/'));

function fhirErrors(bundle) {
  const { messages } = new Fhir().validate(bundle, { errorOnUnexpected: true });
  return messages.filter(({ severity }) => ['error', 'fatal'].includes(severity));
}

test('the zip has a file for each thing that she has used', () => {
  expect(Object.keys(zip).sort()).toEqual([
    'README.txt',
    'data/account.json',
    'data/ambulance-requests.json',
    'data/appointments.json',
    'data/babies.json',
    'data/documents.json',
    'data/dose-marks.json',
    'data/emergency-contacts.json',
    'data/files.json',
    'data/growth-entries.json',
    'data/health-profiles.json',
    'data/held-slots.json',
    'data/hospital-records.json',
    'data/inbox.json',
    'data/pregnancies.json',
    'data/reminders.json',
    'data/reports-to-moderators.json',
    'data/reviews.json',
    'data/signed-in-phones.json',
    'data/symptom-checks.json',
    'data/sync.json',
    'data/toilet-ratings.json',
    'data/toilets-added.json',
    'data/vitals.json',
    'data/who-looked-me-up.json',
    'documents/2027-01-03 Insulin prescription.jpg',
    'doses.csv',
    'fhir-bundle.json',
    'records/2027-01-06 Full blood count.pdf',
    'uploads/Upload.pdf',
    'vitals.csv',
  ]);
});

test('files come out byte for byte', () => {
  expect(zip['documents/2027-01-03 Insulin prescription.jpg']).toEqual(given.contents.prescription);
  expect(zip['records/2027-01-06 Full blood count.pdf']).toEqual(given.contents.report);
});

test('an appointment names its doctor and facility', () => {
  expect(JSON.parse(zip['data/appointments.json'])[0]).toMatchObject({
    doctor: 'Dr Ana Ferreira',
    facility: 'Parque Laboratory',
    reason: 'Swollen ankles',
  });
});

test("her export holds nobody else's id", () => {
  expect(allTextOf(zip)).not.toMatch(new RegExp(`${given.neighbour.user.id}|${given.staff.user.id}`));
});

test("staff's export says nothing about a patient", async () => {
  const exported = await exportOf(given.staff);

  expect(JSON.parse(exported['data/records-published.json'])).toHaveLength(1);
  expect(allTextOf(exported)).not.toMatch(new RegExp(`${given.patient.user.id}|Zenobia|Full blood count`));
});

test("a crew's export says nothing about the patient of its job", async () => {
  const { crew, patient } = await dispatch.requestThatIs('en_route');

  const exported = await exportOf(crew);

  expect(JSON.parse(exported['data/current-job.json'])).toMatchObject([{ status: 'en_route' }]);
  expect(allTextOf(exported)).not.toMatch(new RegExp(`${patient.user.id}|Chest pain|Penicillins`));
});

test("a withdrawn record comes without its file or the facility's reason", async () => {
  const { staff, patient, record } = await givenRecord(server);
  await staff.post(`/records/${record.id}/withdraw`, { reason: 'Meant for Ben Silva' });

  expect(allTextOf(await exportOf(patient))).not.toMatch(/Ben Silva|%PDF/);
});

test('a log longer than a page is whole in the JSON, the CSV and the bundle', async () => {
  const patient = await server.newUser();
  const readings = (length) =>
    Array.from({ length }, () => ({ id: crypto.randomUUID(), type: 'hr', value1: 70, unit: 'bpm', takenAt: START }));
  await patient.post('/vitals/batch', { items: readings(500) });
  await patient.post('/vitals/batch', { items: readings(120) });

  const exported = await exportOf(patient);

  expect(JSON.parse(exported['data/vitals.json'])).toHaveLength(620);
  expect(linesOf(exported['vitals.csv'])).toHaveLength(620);
  expect(JSON.parse(exported['fhir-bundle.json']).entry).toHaveLength(621);
});

test('doses keep the amount that was in force, and missed ones are listed', async () => {
  const patient = await server.newUser();
  const before = aReminder({ dose: '5 mg' });
  await addEntry(patient, '/reminders', { ...before, dose: '10 mg', since: '2027-01-06T00:00', endDate: '2027-01-06' });
  await addEntry(patient, '/reminder-versions', keptVersionOf(before));
  await addEntry(patient, '/dose-marks', aMark(before, '2027-01-04T08:00', { actedAt: START, editedAt: START }));

  expect(linesOf((await exportOf(patient))['doses.csv'])).toEqual([
    `2027-01-04,08:00,Metformin,5 mg,taken,${START},no`,
    '2027-01-05,08:00,Metformin,5 mg,missed,,no',
    '2027-01-06,08:00,Metformin,10 mg,missed,,no',
  ]);
});

test('a year of doses lists each day once', async () => {
  const patient = await server.newUser();
  await addEntry(patient, '/reminders', aReminder({ startDate: '2026-01-08', since: '2026-01-08T00:00' }));

  expect(linesOf((await exportOf(patient))['doses.csv'])).toHaveLength(365);
});

test.each([
  ['Europe/Berlin', 'missed'],
  ['America/Montevideo', 'pending'],
])("at 10:00 UTC today's 08:00 dose in %s is %s", async (timeZone, status) => {
  const patient = await server.newUser();
  await addEntry(patient, '/reminders', aReminder());

  const doses = linesOf((await exportOf(patient, `?timeZone=${timeZone}`))['doses.csv']);

  expect(doses.at(-1)).toBe(`2027-01-07,08:00,Metformin,500 mg,${status},,no`);
});

test("a medicine's name stays text in a spreadsheet", async () => {
  const patient = await server.newUser();
  await addEntry(patient, '/reminders', aReminder({ drugName: '=1+1' }));

  expect(linesOf((await exportOf(patient))['doses.csv'])[0]).toContain(`"'=1+1"`);
});

test('files with one title get safe names of their own', async () => {
  const patient = await server.newUser();
  await addDocument(server, patient, '../Ecografía: 20/40', [samplePdf(), samplePdf()]);

  expect(documentsIn(await exportOf(patient))).toEqual([
    'documents/2027-01-03 .. Ecografía 20 40.pdf',
    'documents/2027-01-03 .. Ecografía 20 40 (2).pdf',
  ]);
});

test('a file that the disk has lost is named in its place', async () => {
  const patient = await server.newUser();
  await addDocument(server, patient, 'Scan', [samplePdf()]);
  const [{ storedAs }] = await server.db.select().from(files).where(eq(files.ownerId, patient.user.id));
  await server.parts.files.remove(storedAs);

  expect(documentsIn(await exportOf(patient))).toEqual(['documents/2027-01-03 Scan.pdf is missing.txt']);
});

test('a suspended account can still take its data', async () => {
  const staff = await server.newUser({ role: 'staff', standing: 'suspended' });

  expect(JSON.parse((await exportOf(staff))['data/account.json'])).toEqual(staff.user);
});

test('the bundle has each kind of resource', () => {
  const { entry } = JSON.parse(zip['fhir-bundle.json']);

  expect(new Set(entry.map(({ resource }) => resource.resourceType))).toEqual(
    new Set([
      'Patient',
      'Observation',
      'MedicationStatement',
      'Immunization',
      'DocumentReference',
      'AllergyIntolerance',
    ]),
  );
});

test('an outside validator accepts her bundle', () => {
  expect(fhirErrors(JSON.parse(zip['fhir-bundle.json']))).toEqual([]);
});

test('that validator does look inside the bundle', () => {
  const spoiled = zip['fhir-bundle.json'].toString().replace('"status":"final"', '"status":"done"');

  expect(fhirErrors(JSON.parse(spoiled))).toHaveLength(1);
});

test.each(['pregnant', 'chronic', 'mother', 'empty'])("the bundle of the demo's %s login is valid", async (login) => {
  const bundle = (await exportOf(await signInByCode(server, LOGINS[login].email)))['fhir-bundle.json'].toString();

  expect(fhirErrors(JSON.parse(bundle))).toEqual([]);
  expect(bundle).not.toMatch(/:(null|""|\[\]|\{\})/);
});
