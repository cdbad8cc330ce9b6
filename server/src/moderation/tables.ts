import type { ReportedKind, ReportReason } from '@halewise/core/moderation/report';
import type { ReportedStatus } from '@halewise/core/moderation/reported-item';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { reviews } from '../care/tables';
import { instant } from '../database/columns';
import { toiletRatings, toilets } from '../toilets/tables';
import { users } from '../users/tables';

export const reportedItems = pgTable(
  'reported_items',
  {
    /** The id of what was reported. The column for its kind repeats it, so that deleting that deletes this. */
    id: uuid().primaryKey(),
    kind: text().$type<ReportedKind>().notNull(),
    reviewId: uuid().references(() => reviews.id, { onDelete: 'cascade' }),
    toiletId: uuid().references(() => toilets.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => toiletRatings.id, { onDelete: 'cascade' }),
    status: text().$type<ReportedStatus>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index('reported_items_in_order').on(table.status, table.at, table.id),
    index('reported_items_review').on(table.reviewId),
    index('reported_items_toilet').on(table.toiletId),
    index('reported_items_comment').on(table.commentId),
  ],
);

export const itemReports = pgTable(
  'item_reports',
  {
    itemId: uuid()
      .notNull()
      .references(() => reportedItems.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'item_reports_one_a_person', columns: [table.itemId, table.reporterId] }),
    index('item_reports_reporter').on(table.reporterId),
  ],
);
