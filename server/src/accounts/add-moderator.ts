import { typedAddress } from '../auth/change-email';
import type { AdminCommand } from '../feature';
import { findOrCreateUser } from '../users/queries';
import { takeRole } from './take-role';

export const addModerator: AdminCommand = {
  usage: 'add-moderator <email>',
  description: 'Makes a moderator of an address that has no other role',
  async run(db, [typed]) {
    const address = typedAddress(typed);
    const { id, role } = await findOrCreateUser(db, address, new Date());
    if (role !== 'moderator') await db.transaction((tx) => takeRole(tx, id, { role: 'moderator', standing: 'active' }));
    return `${address} is a moderator, and can sign in to the app.`;
  },
};
