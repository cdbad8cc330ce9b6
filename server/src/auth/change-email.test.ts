import { expect, test } from 'vitest';
import { signInByCode } from '@/tests/support/privacy';
import { startTestServer } from '@/tests/support/test-server';
import { changeEmail } from './change-email';

const server = await startTestServer();
await server.newUser({ email: 'ana@example.org' });
await server.newUser({ email: 'ben@example.org' });

test('the new address signs in to the same account, however it was typed', async () => {
  const { user } = await server.newUser();

  await changeEmail.run(server.db, [user.email.toUpperCase(), ' Moved@Example.org']);

  expect((await signInByCode(server, 'moved@example.org')).user.id).toBe(user.id);
});

test('whoever holds the old mailbox no longer reaches the account', async () => {
  const { user } = await server.newUser();

  await changeEmail.run(server.db, [user.email, 'elsewhere@example.org']);

  expect((await signInByCode(server, user.email)).user.id).not.toBe(user.id);
});

test.each([
  ['ana@example.org', 'ben@example.org', 'ben@example.org already has an account.'],
  ['nobody@example.org', 'new@example.org', 'We could not find that account.'],
  ['ana@example.org', 'new', '"new" is not an e-mail address.'],
])('moving %s to %s is refused', async (from, to, message) => {
  await expect(changeEmail.run(server.db, [from, to])).rejects.toThrow(message);
});
