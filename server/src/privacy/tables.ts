import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

/** The accounts that have been deleted, and whose rows and files are still to be erased. */
export const closedAccounts = pgTable('closed_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  closedAt: instant().notNull(),
});
