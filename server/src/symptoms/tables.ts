import type { SymptomCheck } from '@halewise/core/symptoms/check';
import type { Sex } from '@halewise/core/users/user';
import { boolean, doublePrecision, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

/** A check keeps the words that it was shown with, so later changes to the bundled data leave the history alone. */
export const symptomChecks = pgTable(
  'symptom_checks',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    age: doublePrecision().notNull(),
    sex: text().$type<Sex>().notNull(),
    isForSomeoneElse: boolean().notNull(),
    symptoms: jsonb().$type<SymptomCheck['symptoms']>().notNull(),
    answers: jsonb().$type<SymptomCheck['answers']>().notNull(),
    used: jsonb().$type<SymptomCheck['used']>().notNull(),
    result: jsonb().$type<SymptomCheck['result']>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'symptom_checks_key', columns: [table.ownerId, table.id] }),
    index('symptom_checks_in_order').on(table.ownerId, table.createdAt, table.id),
  ],
);
