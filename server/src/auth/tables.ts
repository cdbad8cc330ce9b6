import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

export const oneTimeCodes = pgTable('one_time_codes', {
  /** A keyed hash of the purpose and the address, so that asking for a code leaves no address behind. */
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    phoneName: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Tokens that were signed out on purpose. A phone that presents one is told to wipe itself. */
export const revokedTokens = pgTable('revoked_tokens', {
  tokenHash: text().primaryKey(),
  revokedAt: instant().notNull(),
});
