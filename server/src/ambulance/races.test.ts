import { afterAll, expect, test } from 'vitest';
import { startMailSink } from '@/dev/mail-sink';
import { startServerProcess } from '@/dev/server-process';
import { dispatchOn } from '@/tests/support/dispatch';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer({ now: () => new Date() });
const { crewOnDuty, newRequest, requestThatIs } = dispatchOn(server);

const mail = await startMailSink();
const settings = { DATABASE_URL: server.databaseUrl, FILES_DIR: server.filesDir, SMTP_URL: mail.url };
const processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
afterAll(() => Promise.all(processes.map((process) => process.stop())).then(mail.stop));

const MANY_TIMES = { repeats: 8 };

/** Sends two calls at the same moment, each to a process of its own, and answers with their statuses. */
function race(...calls) {
  const send = ([caller, path], place) =>
    fetch(processes[place].url + path, { method: 'POST', headers: { authorization: `Bearer ${caller.token}` } });
  return Promise.all(calls.map(async (call, place) => (await send(call, place)).status));
}

test('of two crews accepting at once, one wins', MANY_TIMES, async () => {
  const { crew: first, url, seen } = await requestThatIs('requested');
  const second = await crewOnDuty();

  const answers = await race([first, `${url}/accept`], [second, `${url}/accept`]);

  expect([...answers, (await seen()).crewId]).toBeOneOf([
    [200, 409, first.user.id],
    [409, 200, second.user.id],
  ]);
});

test('a crew accepting two requests at once gets one', MANY_TIMES, async () => {
  const crew = await crewOnDuty();
  const [first, second] = [await newRequest(), await newRequest()];

  await race([crew, `${first.url}/accept`], [crew, `${second.url}/accept`]);

  expect([(await first.seen()).status, (await second.seen()).status].sort()).toEqual(['accepted', 'requested']);
});

test('a cancel racing an arrival ends in one state, which both sides see', MANY_TIMES, async () => {
  const { patient, crew, url, seen } = await requestThatIs('en_route');

  const [cancel, arrive] = await race([patient, `${url}/cancel`], [crew, `${url}/arrive`]);

  const { job, calledOff } = await crew.board();
  expect({ cancel, arrive, patientSees: (await seen()).status, crewSees: job?.status ?? calledOff.outcome }).toBeOneOf([
    { cancel: 200, arrive: 404, patientSees: 'cancelled', crewSees: 'cancelled' },
    { cancel: 409, arrive: 200, patientSees: 'on_scene', crewSees: 'on_scene' },
  ]);
});
