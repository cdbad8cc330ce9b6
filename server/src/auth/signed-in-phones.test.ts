import { expect, test } from 'vitest';
import { signInByCode } from '@/tests/support/privacy';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();

async function givenTwoPhones() {
  const here = await server.newUser();
  const there = await signInByCode(server, here.user.email, 'Old phone');
  const { items } = (await here.get('/me/phones')).body;
  return { here, there, items, thereUrl: `/me/phones/${items[1].id}` };
}

test('the list starts with the phone that asks', async () => {
  const { items } = await givenTwoPhones();

  expect(items).toMatchObject([{ isCurrent: true }, { isCurrent: false, phoneName: 'Old phone' }]);
});

test('a phone that is signed out from another is told to wipe itself', async () => {
  const { here, there, thereUrl } = await givenTwoPhones();

  await here.delete(thereUrl);

  expect((await there.get('/me')).body.code).toBe('signed_out');
  expect((await here.get('/me')).status).toBe(200);
});

test("nobody can sign out another person's phone", async () => {
  const { there, thereUrl } = await givenTwoPhones();
  const other = await server.newUser();

  expect((await other.delete(thereUrl)).status).toBe(404);
  expect((await there.get('/me')).status).toBe(200);
});
