import { beforeAll, describe, expect, test } from 'vitest';
import { givenConfirmedVisit, givenDoctorWithSlots, request, slotStatuses } from '@/tests/support/care';
import { dumpTables } from '@/tests/support/database-dump';
import { dispatchOn } from '@/tests/support/dispatch';
import { addEntry, givenPatientOfEveryFeature } from '@/tests/support/every-feature';
import { deleteAccount, signInByCode } from '@/tests/support/privacy';
import { lookUp, newStaff } from '@/tests/support/records';
import { copiesOnDisk } from '@/tests/support/sample-files';
import { startTestServer } from '@/tests/support/test-server';
import { deleteAccountCommand } from './command';
import { eraseClosedAccountsJob } from './erase';

const server = await startTestServer();

const tablesHolding = async (text) =>
  Object.entries(await dumpTables(server.db))
    .filter(([, rows]) => rows.includes(text))
    .map(([table]) => table);

describe('the code', () => {
  test('a wrong code deletes nothing and ends no sign-in', async () => {
    const patient = await server.newUser();

    expect((await patient.post('/me/deletion', { code: '000000' })).status).toBe(400);
    expect((await patient.get('/me')).body).toEqual(patient.user);
  });

  test('a sign-in code does not delete', async () => {
    const patient = await server.newUser();
    await server.stranger.post('/auth/request-code', { email: patient.user.email });

    expect((await patient.post('/me/deletion', { code: server.lastCodeFor(patient.user.email) })).status).toBe(400);
  });
});

describe('before any job has run', () => {
  const dispatch = dispatchOn(server);

  test('every phone is told to wipe itself', async () => {
    const patient = await server.newUser();
    const otherPhone = await signInByCode(server, patient.user.email);

    await deleteAccount(server, patient);

    expect((await patient.get('/me')).body.code).toBe('signed_out');
    expect((await otherPhone.get('/me')).body.code).toBe('signed_out');
  });

  test('a booked slot is open again', async () => {
    const given = await givenConfirmedVisit(server);

    await deleteAccount(server, given.patient);

    expect(await slotStatuses(given)).toEqual(['open', 'open', 'open']);
  });

  test('a held slot can be booked by someone else', async () => {
    const { patient, slots } = await givenDoctorWithSlots(server);
    await patient.post(`/slots/${slots[0].id}/hold`);

    await deleteAccount(server, patient);

    expect((await request(await server.newUser(), slots[0])).status).toBe(200);
  });

  test('a crew on its way is called off', async () => {
    const { patient, crew } = await dispatch.requestThatIs('en_route');

    await deleteAccount(server, patient);

    expect(await crew.board()).toMatchObject({ job: null, calledOff: { outcome: 'cancelled' } });
  });

  test('staff can no longer look the patient up', async () => {
    const patient = await server.newUser();

    await deleteAccount(server, patient);

    expect((await lookUp(await newStaff(server), patient)).status).toBe(404);
  });

  test('the same address starts a new, empty account, which the erasing leaves alone', async () => {
    const patient = await server.newUser();
    await addEntry(patient, '/pregnancies', { lmpDate: '2026-10-29' });
    await deleteAccount(server, patient);

    const again = await signInByCode(server, patient.user.email);
    await server.runQueuedJobs();

    expect((await again.get('/me')).body.name).toBeNull();
    expect((await again.get('/changes')).body.items).toEqual([]);
  });
});

test('the hourly run erases an account whose queued job was lost', async () => {
  const patient = await server.newUser();
  await deleteAccount(server, patient);

  await eraseClosedAccountsJob.run(server.parts);

  expect(await tablesHolding(patient.user.id)).toEqual([]);
});

test.each(['email', 'id'])('the operator can delete an account by its %s', async (field) => {
  const { user } = await server.newUser();

  await deleteAccountCommand.run(server.db, [user[field]]);
  await server.runQueuedJobs();

  expect(await tablesHolding(user.id)).toEqual([]);
});

describe('once a patient who used every feature is erased', () => {
  let given;

  beforeAll(async () => {
    given = await givenPatientOfEveryFeature(server);
    await deleteAccount(server, given.patient);
    await server.runQueuedJobs();
  });

  test.each(['id', 'email', 'name', 'patientCode'])('her %s is in no table', async (field) => {
    expect(await tablesHolding(given.patient.user[field])).toEqual([]);
  });

  test('no job about her is left in the queue', async () => {
    expect((await server.db.$client.query('select task_identifier from graphile_worker.jobs')).rows).toEqual([]);
  });

  test.each(['prescription', 'unattached'])('her %s file is not on disk', (file) => {
    expect(copiesOnDisk(server.filesDir, given.contents[file])).toBe(0);
  });

  test('the facility keeps its record and the PDF, linked to nobody', async () => {
    const { staff, record, contents } = given;

    expect((await staff.get(`/records/${record.id}`)).body.patientName).toBeNull();
    expect((await staff.get(`/files/${record.fileKey}`)).body).toEqual(contents.report);
  });

  test.each([
    ['doctor', () => `/doctors/${given.doctor.id}`],
    ['facility', () => `/facilities/${given.staff.user.facilityId}`],
    ['toilet', () => `/toilets/${given.toilet.id}`],
  ])("the %s's average is her neighbour's rating alone", async (_rated, url) => {
    expect((await given.neighbour.get(url())).body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test("what she alone reported leaves the moderators' queue", async () => {
    const moderator = await server.newUser({ role: 'moderator' });

    expect((await moderator.get('/reported-items')).body.items).toEqual([]);
  });
});
