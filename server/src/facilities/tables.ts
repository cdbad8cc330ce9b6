import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const facilities = pgTable('facilities', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  kind: text().$type<'hospital' | 'lab' | 'clinic'>().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  timeZone: text().notNull(),
  verified: boolean().notNull().default(false),
});
