import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const rateCounts = pgTable('rate_counts', {
  /** A keyed hash of the limit's name and whom it counts. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
