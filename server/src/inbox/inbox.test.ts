import { MINUTE_MS } from '@halewise/core/time/durations';
import { expect, test } from 'vitest';
import { givenRecord, publish } from '@/tests/support/records';
import { START, startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const noticesOf = async (patient) => (await patient.get('/inbox')).body.items;

test("a new record is announced in its patient's inbox", async () => {
  const { patient, record } = await givenRecord(server);

  expect(await noticesOf(patient)).toMatchObject([
    { kind: 'record_published', subjectId: record.id, facilityName: 'Parque Laboratory', isRead: false },
  ]);
});

test('the e-mail names neither the record nor the facility', async () => {
  const { patient } = await givenRecord(server);

  await server.runQueuedJobs();

  const mail = server.sentMail.find(({ to }) => to === patient.user.email);
  expect(mail.subject + mail.text).not.toMatch(/blood|Parque|lab|report/i);
});

test('a withdrawal takes the place of the announcement', async () => {
  const { staff, patient, record } = await givenRecord(server);

  await staff.post(`/records/${record.id}/withdraw`, { reason: 'It is for Nora Díaz' });

  expect(await noticesOf(patient)).toMatchObject([{ kind: 'record_withdrawn', reason: null }]);
});

test('a notice that arrives while the inbox is open stays unread', async () => {
  const { staff, patient } = await givenRecord(server);
  server.passTime(MINUTE_MS);
  await publish(server, staff, patient);

  const { body } = await patient.post('/inbox/read', { upTo: START });

  expect(body).toEqual({ unread: 1 });
});

test('opening a record reads its notice', async () => {
  const { patient, record } = await givenRecord(server);

  await patient.post(`/records/${record.id}/seen`);

  expect((await patient.get('/inbox/unread')).body).toEqual({ unread: 0 });
});
