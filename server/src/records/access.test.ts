import { describe, expect, test } from 'vitest';
import { givenRecord, newColleagueOf, newStaff } from '@/tests/support/records';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const { staff, patient, record } = await givenRecord(server, { type: 'invoice', amount: 950, currency: 'UYU' });
const [recordUrl, fileUrl] = [`/records/${record.id}`, `/files/${record.fileKey}`];
const [otherPatient, otherStaff] = [await server.newUser(), await newStaff(server)];

describe.each([
  ['the patient', 200, patient],
  ['a colleague of the publisher', 200, await newColleagueOf(server, staff)],
  ['another patient', 404, otherPatient],
  ["another facility's staff", 404, otherStaff],
  ['a crew', 404, await server.newUser({ role: 'crew' })],
  ['a moderator', 404, await server.newUser({ role: 'moderator' })],
])('%s gets %i', (_who, status, caller) => {
  test('for the record', async () => {
    expect((await caller.get(recordUrl)).status).toBe(status);
  });

  test('for its file', async () => {
    expect((await caller.get(fileUrl)).status).toBe(status);
  });
});

test.each([
  ['another patient', otherPatient],
  ["another facility's staff", otherStaff],
])('the list of %s leaves the record out', async (_who, caller) => {
  expect((await caller.get(`/records?facilityId=${record.facilityId}`)).body.items).toEqual([]);
});

test.each([
  ['the patient', 'PATCH', '', patient],
  ['the patient', 'PUT', '', patient],
  ['the patient', 'DELETE', '', patient],
  ['the patient', 'POST', '/withdraw', patient],
  ['another facility', 'PATCH', '', otherStaff],
  ['another facility', 'POST', '/withdraw', otherStaff],
])('%s cannot change the record by %s %s', async (_who, method, action, caller) => {
  const { status } = await caller.call(method, recordUrl + action, { paid: true, title: 'Mine', reason: 'Because' });

  expect([403, 404]).toContain(status);
  expect((await staff.get(recordUrl)).body).toEqual(record);
});
