import { expect, test } from 'vitest';
import { seedDemo } from '@/dev/demo/seed';
import { LOGINS } from '@/dev/logins';
import { givenConfirmedVisit, givenRequest } from '@/tests/support/care';
import { dumpTables } from '@/tests/support/database-dump';
import { dispatchOn } from '@/tests/support/dispatch';
import { deleteAccount, signInByCode } from '@/tests/support/privacy';
import { BLANK_PROFILE, FACILITY, givenRecord, newColleagueOf, newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const dispatch = dispatchOn(server);
await seedDemo(server.parts);

async function erase(caller) {
  await deleteAccount(server, caller);
  await server.runQueuedJobs();
}

const everyRow = async () => Object.values(await dumpTables(server.db)).join('\n');

test.each(Object.keys(LOGINS))("the demo's %s login leaves no trace", async (login) => {
  const caller = await signInByCode(server, LOGINS[login].email);
  const { id, email, name } = caller.user;

  await erase(caller);

  const rows = await everyRow();
  // With its comma, since one demo address ends in another.
  expect([id, `,${email}`, name].filter((trace) => rows.includes(trace))).toEqual([]);
});

test('a patient keeps a record whose publisher has gone', async () => {
  const { staff, patient, record } = await givenRecord(server);

  await erase(staff);

  expect((await patient.get(`/files/${record.fileKey}`)).status).toBe(200);
});

test('a facility that still has staff keeps its bookings', async () => {
  const { staff, patient, url } = await givenConfirmedVisit(server);
  await newColleagueOf(server, staff);

  await erase(staff);

  expect((await patient.get(url)).body.status).toBe('confirmed');
});

test.each([
  ['declined', givenRequest],
  ['cancelled', givenConfirmedVisit],
])('when the last member of staff goes, a patient is told that their booking is %s', async (status, givenBooking) => {
  const { staff, patient, url } = await givenBooking(server);

  await deleteAccount(server, staff);

  expect((await patient.get(url)).body.status).toBe(status);
  expect((await patient.get('/inbox')).body.items.map(({ kind }) => kind)).toContain(`appointment_${status}`);
});

test('a facility without staff leaves the directory', async () => {
  const patient = await server.newUser();

  await deleteAccount(server, await newStaff(server, { name: 'Quillon Clinic' }));

  expect((await patient.get('/facilities/named?q=Quillon')).body.items).toEqual([]);
});

test('an application that was still pending goes with its applicant', async () => {
  const applicant = await server.newUser(BLANK_PROFILE);
  const form = { ...FACILITY, name: 'Xanthe Practice', applicantName: 'Xanthe Ruiz', licence: 'Xanthe 1' };
  expect((await applicant.post('/applications/facility', form)).body.standing).toBe('pending');

  await erase(applicant);

  expect((await everyRow()).includes('Xanthe')).toBe(false);
});

test("a deleted crew's job goes back to the other crews", async () => {
  const { crew, seen } = await dispatch.requestThatIs('en_route');

  await deleteAccount(server, crew);

  expect((await seen()).status).toBe('requested');
});

test("a deleted moderator's edit stays in force", async () => {
  const moderator = await server.newUser({ role: 'moderator' });
  const words = { note: 'For a test.', advice: 'For a test.', source: 'A test' };
  await moderator.put('/interactions', { drugA: 'amoxicillin', drugB: 'loratadine', severity: 'major', ...words });

  await erase(moderator);

  const { body } = await (
    await server.newUser()
  ).post('/interactions/check', { drugIds: ['amoxicillin', 'loratadine'] });
  expect(body.pairs[0].severity).toBe('major');
});
