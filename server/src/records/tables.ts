import type { AccessKind } from '@halewise/core/records/look-up';
import type { RecordType } from '@halewise/core/records/record';
import { boolean, date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { folded, wordIndex } from '../facilities/name-search';
import { facilities } from '../facilities/tables';
import { files } from '../files/tables';
import { users } from '../users/tables';

export const hospitalRecords = pgTable(
  'hospital_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid().references(() => users.id, { onDelete: 'set null' }),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    type: text().$type<RecordType>().notNull(),
    title: text().notNull(),
    issuedAt: date().notNull(),
    fileKey: uuid()
      .unique('hospital_records_file')
      .references(() => files.key, { onDelete: 'set null' }),
    amount: numeric({ precision: 14, scale: 2, mode: 'number' }),
    currency: text(),
    paid: boolean(),
    isNew: boolean().notNull().default(true),
    publishedAt: instant().notNull(),
    publishedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    withdrawnAt: instant(),
    withdrawnBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    withdrawalReason: text(),
  },
  (table) => [
    index('hospital_records_of_patient').on(table.patientId, table.issuedAt, table.publishedAt, table.id),
    index('hospital_records_of_facility').on(table.facilityId, table.issuedAt, table.publishedAt, table.id),
    index('hospital_records_publisher').on(table.publishedBy),
    index('hospital_records_withdrawer').on(table.withdrawnBy),
    wordIndex('hospital_records_title', folded(table.title)),
  ],
);

/** Each time that a facility looked a patient up or downloaded a record of theirs. */
export const recordAccesses = pgTable(
  'record_accesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<AccessKind>().notNull(),
    /** Null when the code that was tried is nobody's. */
    patientId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    staffId: uuid().references(() => users.id, { onDelete: 'set null' }),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    recordId: uuid().references(() => hospitalRecords.id),
    at: instant().notNull(),
  },
  (table) => [
    index('record_accesses_in_order').on(table.patientId, table.at, table.id),
    index('record_accesses_staff').on(table.staffId),
  ],
);
