import { toiletFilter, type ToiletFilter } from '@halewise/core/toilets/search';
import type { ToiletAccess } from '@halewise/core/toilets/toilet';
import { sql, type SQL } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { placeIndex } from '../geo/nearness';
import { ratingColumns } from '../ratings/columns';
import { users } from '../users/tables';

export const FILTER_CONDITIONS: Record<ToiletFilter, SQL> = {
  free: sql`not paid`,
  accessible: sql`accessible`,
  babyChanging: sql`baby_changing`,
  openToAll: sql`access = 'public'`,
};

export const toilets = pgTable(
  'toilets',
  {
    id: uuid().primaryKey().defaultRandom(),
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** What an import knows it by, such as `w32394249` for a way. */
    importKey: text().unique('toilets_import_key'),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    name: text().notNull(),
    paid: boolean(),
    accessible: boolean(),
    babyChanging: boolean(),
    access: text().$type<ToiletAccess>(),
    hours: text().notNull().default(''),
    note: text().notNull().default(''),
    /** Out of use, as the last import had it. `hidden` is a moderator's decision. */
    closed: boolean().notNull().default(false),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
  },
  (table) => [
    index('toilets_author').on(table.addedBy),
    placeIndex('toilets_place', table),
    // Few toilets are known to pass a filter. Without its own index, a search would walk past all the others.
    ...toiletFilter.options.map((filter) =>
      placeIndex(`toilets_place_${filter.toLowerCase()}`, table).where(FILTER_CONDITIONS[filter]),
    ),
  ],
);

export const toiletRatings = pgTable(
  'toilet_ratings',
  {
    ...ratingColumns,
    toiletId: uuid()
      .notNull()
      .references(() => toilets.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex('toilet_ratings_one_a_toilet').on(table.authorId, table.toiletId),
    index('toilet_ratings_in_order').on(table.toiletId, table.writtenAt, table.id),
  ],
);
