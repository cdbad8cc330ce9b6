import type { User } from '@halewise/core/users/user';
import { onlyRow } from '@halewise/server/database/errors';
import type { ServerParts } from '@halewise/server/parts';
import { findOrCreateUser } from '@halewise/server/users/queries';
import { users } from '@halewise/server/users/tables';
import { eq } from 'drizzle-orm';

/** Makes an account with these details. One that already has a name is left as it is. */
export async function seedUser(
  { db, now }: Pick<ServerParts, 'db' | 'now'>,
  email: string,
  details: Partial<User>,
): Promise<User> {
  const user = await findOrCreateUser(db, email, now());
  if (user.name) return user;
  return onlyRow(await db.update(users).set(details).where(eq(users.id, user.id)).returning());
}
