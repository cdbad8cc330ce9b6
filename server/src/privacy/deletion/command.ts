import { id } from '@halewise/core/contracts/fields';
import { eq } from 'drizzle-orm';
import { typedAddress } from '../../auth/change-email';
import type { AdminCommand } from '../../feature';
import { foundOr404 } from '../../http/refusal';
import { users } from '../../users/tables';
import { closeAccount } from './close';

export const deleteAccountCommand: AdminCommand = {
  usage: 'delete-account <email-or-id>',
  description: 'Deletes an account for good, as its owner can in the app',
  async run(db, [typed]) {
    const typedId = id.safeParse(typed).data;
    const isNamed = typedId ? eq(users.id, typedId) : eq(users.email, typedAddress(typed));
    const user = foundOr404(await db.select().from(users).where(isNamed), 'account');
    await closeAccount(db, user, new Date());
    return `The account of ${user.email} (${user.id}) is closed. A running server erases its data.`;
  },
};
