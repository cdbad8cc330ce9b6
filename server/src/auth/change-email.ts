import { email } from '@halewise/core/contracts/fields';
import { eq } from 'drizzle-orm';
import { violates } from '../database/errors';
import type { AdminCommand } from '../feature';
import { conflict, foundOr404, invalid } from '../http/refusal';
import { users } from '../users/tables';

export function typedAddress(typed: string | undefined): string {
  const address = email.safeParse(typed).data;
  if (!address) throw invalid({ email: `"${typed}" is not an e-mail address.` });
  return address;
}

/** Their phones stay signed in: signing one out would wipe the entries that it has yet to send. */
export const changeEmail: AdminCommand = {
  usage: 'change-email <old> <new>',
  description: 'Moves an account to a new address, for someone who has lost their mailbox',
  async run(db, [typedOld, typedNew]) {
    const [from, to] = [typedAddress(typedOld), typedAddress(typedNew)];
    try {
      foundOr404(await db.update(users).set({ email: to }).where(eq(users.email, from)).returning(), 'account');
    } catch (error) {
      throw violates(error, 'users_email') ? conflict('address_taken', `${to} already has an account.`) : error;
    }
    return `The account of ${from} now signs in as ${to}. Ask its owner to check "Signed-in phones" in Settings.`;
  },
};
