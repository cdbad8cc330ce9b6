import { afterAll, expect, test } from 'vitest';
import { startMailSink } from '@/dev/mail-sink';
import { startServerProcess } from '@/dev/server-process';
import { givenDoctorWithSlots } from '@/tests/support/care';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer({ now: () => new Date() });
const mail = await startMailSink();
const settings = { DATABASE_URL: server.databaseUrl, FILES_DIR: server.filesDir, SMTP_URL: mail.url };
const processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
afterAll(() => Promise.all([...processes, mail].map((running) => running.stop())));

async function fiftyPatientsPost(path, body) {
  const patients = await Promise.all(Array.from({ length: 50 }, () => server.newUser()));
  const calls = patients.map(async ({ token }, place) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const answer = await fetch(processes[place % 2].url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return answer.ok ? 'got it' : (await answer.json()).code;
  });
  return (await Promise.all(calls)).sort();
}

const ONE_WINNER = ['got it', ...Array(49).fill('slot_taken')];
const FAR_AHEAD = { firstDay: '2199-01-01' };

test('of fifty patients picking one slot through two processes, one holds it and the rest are told', async () => {
  const { slots } = await givenDoctorWithSlots(server, FAR_AHEAD);

  expect(await fiftyPatientsPost(`/slots/${slots[0].id}/hold`, {})).toEqual(ONE_WINNER);
});

test('of fifty patients requesting one slot through two processes, one gets it and the rest are told', async () => {
  const { slots } = await givenDoctorWithSlots(server, FAR_AHEAD);

  expect(await fiftyPatientsPost('/appointments', { slotId: slots[0].id, reason: 'A check-up' })).toEqual(ONE_WINNER);
});
