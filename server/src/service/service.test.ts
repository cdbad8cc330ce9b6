import { expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const { stranger } = await startTestServer();

test('the health check answers once the database is ready', async () => {
  expect((await stranger.get('/health')).status).toBe(200);
});

test('anyone can learn the emergency number', async () => {
  expect((await stranger.get('/service')).body).toEqual({ emergencyNumber: '911' });
});

test('OpenAPI is generated from the contracts', async () => {
  const { body } = await stranger.get('/openapi.json');

  const { schema } = body.paths['/vitals'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['id', 'type', 'value1', 'unit', 'takenAt']);
});

test('an unknown address answers in the shape of every other error', async () => {
  expect((await stranger.get('/nowhere')).body).toEqual({
    code: 'not_found',
    message: 'We could not find that address.',
  });
});
