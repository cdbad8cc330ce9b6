import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/tables';

export const crews = pgTable('crews', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  unitName: text().notNull(),
  phone: text().notNull(),
});
