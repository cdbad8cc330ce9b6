import { randomUUID } from 'node:crypto';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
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
