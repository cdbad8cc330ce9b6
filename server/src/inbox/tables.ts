import type { NoticeKind } from '@halewise/core/inbox/notice';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { facilities } from '../facilities/tables';
import { users } from '../users/tables';

export const inboxNotices = pgTable(
  'inbox_notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<NoticeKind>().notNull(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    /** The record or the appointment. */
    subjectId: uuid().notNull(),
    /** The record's title, or the doctor's name. */
    about: text().notNull(),
    reason: text(),
    at: instant().notNull(),
    isRead: boolean().notNull().default(false),
  },
  (table) => [index('inbox_notices_in_order').on(table.patientId, table.at, table.id)],
);
