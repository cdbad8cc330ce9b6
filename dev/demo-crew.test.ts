import { UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { expect, test } from 'vitest';
import { dispatchOn } from '@/tests/support/dispatch';
import { startTestServer } from '@/tests/support/test-server';
import { moveDemoCrew } from './demo-crew';

const server = await startTestServer();
const { crewOnDuty, newRequest } = dispatchOn(server);

async function statusesOver(steps, request) {
  const statuses = new Set();
  for (let step = 0; step < steps; step++) {
    await moveDemoCrew(server.parts);
    statuses.add((await request.seen()).status);
    server.passTime(UPDATE_EVERY_MS);
  }
  return [...statuses];
}

test('the demo crew takes a request and sees it through', async () => {
  expect(await statusesOver(35, await newRequest())).toEqual(['requested', 'accepted', 'en_route', 'on_scene', 'done']);
});

test('the demo crew leaves a request to a person who is on duty', async () => {
  await crewOnDuty();

  expect(await statusesOver(5, await newRequest())).toEqual(['requested']);
});
