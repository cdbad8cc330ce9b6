import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

/** Each owner's last change number. A write locks its row until it commits, so numbers follow commit order. */
export const logCounters = pgTable('log_counters', {
  ownerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastChange: bigint({ mode: 'number' }).notNull(),
  /** Renewed after a restore, when change numbers that phones have seen will be given out again. */
  epoch: uuid().notNull().defaultRandom(),
});

export const ONE_ACTIVE_PREGNANCY = 'log_entries_one_active_pregnancy';

/** Every log's entries. Their fields are in `data`, checked by the log's contract on the way in. */
export const logEntries = pgTable(
  'log_entries',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    id: uuid().notNull(),
    change: bigint({ mode: 'number' }).notNull(),
    editedAt: instant().notNull(),
    sortKey: text().notNull(),
    parentId: uuid(),
    /** Null once deleted. The row stays, to tell other phones and to turn away a late copy of the entry. */
    data: jsonb(),
  },
  (table) => [
    primaryKey({ name: 'log_entries_key', columns: [table.ownerId, table.id, table.kind] }),
    index('log_entries_changes').on(table.ownerId, table.change),
    index('log_entries_in_order')
      .on(table.ownerId, table.kind, table.sortKey, table.id)
      .where(sql`data is not null`),
    index('log_entries_children')
      .on(table.ownerId, table.parentId)
      .where(sql`parent_id is not null`),
    uniqueIndex(ONE_ACTIVE_PREGNANCY)
      .on(table.ownerId)
      .where(sql`kind = 'pregnancy' and data ->> 'status' = 'active'`),
  ],
);
