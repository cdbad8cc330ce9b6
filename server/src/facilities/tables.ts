import type { FacilityKind } from '@halewise/core/facilities/facility';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { placeIndex } from '../geo/nearness';
import { folded, wordIndex } from './name-search';

/** What facilities and doctors share: both are found by name, and rated. */
export const listingColumns = {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  searchName: text().generatedAlwaysAs(folded(sql`name`)),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
};

export const facilities = pgTable(
  'facilities',
  {
    ...listingColumns,
    kind: text().$type<FacilityKind>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    timeZone: text().notNull(),
    verified: boolean().notNull().default(false),
  },
  (table) => [placeIndex('facilities_place', table), wordIndex('facilities_name', table.searchName)],
);
