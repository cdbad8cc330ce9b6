import type { FileMime } from '@halewise/core/files/file';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

export const files = pgTable(
  'files',
  {
    key: uuid().primaryKey(),
    /** Null for a hospital record's file, which is nobody's own. Call `removeFiles` before deleting an owner. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    documentId: uuid(),
    /** Its name in the file store. A phone may choose a key and send it again, but this is never used twice. */
    storedAs: uuid().notNull(),
    mime: text().$type<FileMime>().notNull(),
    sizeBytes: integer().notNull(),
    /** When an upload that nothing has attached is cleared away. Null once attached. */
    expiresAt: instant(),
  },
  (table) => [
    index('files_owner').on(table.ownerId, table.documentId),
    index('files_unattached')
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
);
