import type { AppointmentStatus } from '@halewise/core/care/appointment';
import type { ReviewTarget } from '@halewise/core/care/review';
import type { SlotStatus } from '@halewise/core/care/slot';
import type { Specialty } from '@halewise/core/care/specialty';
import { sql } from 'drizzle-orm';
import { boolean, index, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { facilities, listingColumns } from '../facilities/tables';
import { ratingColumns } from '../ratings/columns';
import { users } from '../users/tables';

export const doctors = pgTable(
  'doctors',
  {
    ...listingColumns,
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    specialty: text().$type<Specialty>().notNull(),
    fee: numeric({ mode: 'number' }),
    currency: text(),
    isRetired: boolean().notNull().default(false),
  },
  (table) => [index('doctors_facility').on(table.facilityId, table.specialty)],
);

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    doctorId: uuid()
      .notNull()
      .references(() => doctors.id),
    start: instant().notNull(),
    end: instant().notNull(),
    /** It stays `open` through a five-minute hold, so that nothing has to happen when the hold runs out. */
    status: text().$type<SlotStatus>().notNull().default('open'),
    heldBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    heldUntil: instant(),
  },
  (table) => [
    uniqueIndex('slots_in_order').on(table.doctorId, table.start),
    uniqueIndex('slots_one_hold_a_patient')
      .on(table.heldBy)
      .where(sql`held_by is not null`),
  ],
);

export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    doctorId: uuid()
      .notNull()
      .references(() => doctors.id),
    slotId: uuid().references(() => slots.id, { onDelete: 'set null' }),
    start: instant().notNull(),
    reason: text().notNull(),
    status: text().$type<AppointmentStatus>().notNull(),
    staffReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('appointments_one_live_a_slot')
      .on(table.slotId)
      .where(sql`status not in ('declined', 'cancelled', 'lapsed')`),
    index('appointments_slot').on(table.slotId),
    index('appointments_patient').on(table.patientId, table.start),
    index('appointments_doctor').on(table.doctorId, table.start),
    index('appointments_waiting')
      .on(table.start)
      .where(sql`status = 'requested'`),
  ],
);

export const reviews = pgTable(
  'reviews',
  {
    ...ratingColumns,
    targetType: text().$type<ReviewTarget['targetType']>().notNull(),
    targetId: uuid().notNull(),
  },
  (table) => [
    uniqueIndex('reviews_one_a_target').on(table.authorId, table.targetType, table.targetId),
    index('reviews_in_order').on(table.targetId, table.writtenAt, table.id),
  ],
);
