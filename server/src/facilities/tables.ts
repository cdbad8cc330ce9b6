import type { FacilityKind } from '@halewise/core/facilities/facility';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { placeIndex } from '../geo/nearness';
import { folded } from './name-search';

export const facilities = pgTable(
  'facilities',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    searchName: text().generatedAlwaysAs(folded(sql`name`)),
    kind: text().$type<FacilityKind>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    timeZone: text().notNull(),
    verified: boolean().notNull().default(false),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  (table) => [placeIndex('facilities_place', table)],
);
