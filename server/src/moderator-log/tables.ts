import type { ModeratorAction } from '@halewise/core/moderation/moderator-action';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

export const moderatorLog = pgTable(
  'moderator_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<ModeratorAction>().notNull(),
    /** What was acted on, in words: a facility, a toilet, a pair of medicines. Never a patient or their text. */
    subject: text().notNull(),
    reason: text(),
    at: instant().notNull(),
  },
  (table) => [index('moderator_log_in_order').on(table.at, table.id)],
);
