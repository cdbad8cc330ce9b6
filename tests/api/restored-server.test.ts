import { randomUUID } from 'node:crypto';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { vitalLog } from '@halewise/core/vitals/reading';
import { logCounters, logEntries } from '@halewise/server/logs/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { phoneSignedInAs } from '../support/headless-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

/** Answers with a function that puts the person's logs back as they are now. */
async function backUp({ id }) {
  const rows = await server.db.select().from(logEntries).where(eq(logEntries.ownerId, id));
  return async () => {
    await server.db.delete(logEntries).where(eq(logEntries.ownerId, id));
    await server.db.insert(logEntries).values(rows);
    await server.db.update(logCounters).set({ epoch: randomUUID() }).where(eq(logCounters.ownerId, id));
  };
}

test('a new pregnancy reaches a server that has lost the end of the last one', async () => {
  const patient = await server.newUser();
  const phone = await phoneSignedInAs(server, patient.user);
  phone.device.setTime('2026-06-01T12:00:00Z');
  const send = (pregnancy) => phone.logs.save(pregnancyLog, pregnancy).then(phone.sync.run);
  const first = { id: randomUUID(), lmpDate: '2026-01-01', dueDate: '2026-10-08', status: 'active' };
  await send(first);
  const restore = await backUp(patient.user);
  await send({ ...first, status: 'ended', endedOn: '2026-02-20' });
  await restore();

  await send({ id: randomUUID(), lmpDate: '2026-04-01', dueDate: '2027-01-06', status: 'active' });

  expect((await patient.get('/pregnancies')).body.items).toMatchObject([{ status: 'active' }, { status: 'ended' }]);
});

async function givenReadingDeletedSinceBackup() {
  const patient = await server.newUser();
  const phone = await phoneSignedInAs(server, patient.user);
  const reading = { id: randomUUID(), type: 'hr', value1: 70, unit: 'bpm', takenAt: '2026-06-01T08:00:00Z' };
  await patient.post('/vitals', reading);
  await phone.sync.run();
  const restore = await backUp(patient.user);
  await phone.logs.remove(vitalLog, reading.id);
  await phone.sync.run();
  await restore();
  return { patient, phone };
}

test('a reading deleted since the backup does not come back to the phone', async () => {
  const { phone } = await givenReadingDeletedSinceBackup();

  await phone.sync.run();

  expect(phone.entries(vitalLog)).toEqual([]);
});

test('a reading deleted since the backup leaves the server again, also after the app has been closed', async () => {
  const { patient, phone } = await givenReadingDeletedSinceBackup();

  await phone.restart();
  await phone.sync.run();

  expect((await patient.get('/vitals')).body.items).toEqual([]);
});

const A_PREGNANCY = { lmpDate: '2026-01-01', dueDate: '2026-10-08', status: 'active' };

async function givenPregnancyDeletedSinceBackup() {
  const patient = await server.newUser();
  const phone = await phoneSignedInAs(server, patient.user);
  const pregnancyId = randomUUID();
  await patient.post('/pregnancies', { id: pregnancyId, ...A_PREGNANCY, editedAt: '2026-03-01T08:00:00Z' });
  await patient.post('/antenatal-visits', { id: randomUUID(), pregnancyId, date: '2026-03-01', bpSys: 120, bpDia: 80 });
  await patient.post('/pregnancies', { id: pregnancyId, ...A_PREGNANCY, editedAt: '2026-03-02T08:00:00Z' });
  await phone.sync.run();
  const restore = await backUp(patient.user);
  await phone.logs.remove(pregnancyLog, pregnancyId);
  await phone.sync.run();
  return { patient, phone, restore };
}

test('a pregnancy that is deleted again keeps its readings, though its visit comes on an earlier page', async () => {
  const { patient, phone, restore } = await givenPregnancyDeletedSinceBackup();
  await restore();
  phone.mishap = (request) => void (request.params = { ...request.params, limit: 1 });

  await phone.sync.run();

  expect((await patient.get('/vitals')).body.items).toMatchObject([{ value1: 120 }]);
});

test('a pregnancy started in place of a deleted one reaches a server that has the deleted one back', async () => {
  const { patient, phone, restore } = await givenPregnancyDeletedSinceBackup();
  const id = randomUUID();
  await patient.post('/pregnancies', { id, ...A_PREGNANCY, editedAt: '2026-03-03T08:00:00Z' });
  await phone.sync.run();
  await restore();

  await phone.sync.run();

  expect((await patient.get('/pregnancies')).body.items).toMatchObject([{ id }]);
});
