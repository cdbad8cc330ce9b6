import { boolean, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

/** What a review and a toilet's rating share. */
export const ratingColumns = {
  id: uuid().primaryKey().defaultRandom(),
  authorId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  stars: smallint().notNull(),
  text: text().notNull(),
  hidden: boolean().notNull().default(false),
  writtenAt: instant().notNull(),
};
