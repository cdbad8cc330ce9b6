import { allLogs } from '@halewise/core/logs/all-logs';
import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const patient = await server.newUser();

test.each(allLogs)('the server takes what a phone logs under $path', async ({ path }) => {
  expect((await patient.post(`${path}/batch`, { items: [] })).status).toBe(200);
});
