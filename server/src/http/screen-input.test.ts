import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const patient = await server.newUser();

test.each([
  ['one long list', Array(500_000).fill({})],
  ['many short lists', Array(500).fill({ allergies: Array(500).fill({}) })],
])('%s is refused before any item is checked', async (_idea, items) => {
  expect((await patient.post('/health-profiles/batch', { items })).body.code).toBe('too_large');
});

test('a blank filter is no filter', async () => {
  expect((await patient.get('/records?type=&facilityId=&q=')).status).toBe(200);
});
