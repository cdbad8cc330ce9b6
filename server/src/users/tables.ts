import type { BloodGroup, Role, Sex, Standing } from '@halewise/core/users/user';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { folded, wordIndex } from '../facilities/name-search';
import { facilities } from '../facilities/tables';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text().$type<Role>().notNull().default('patient'),
    standing: text().$type<Standing>().notNull().default('active'),
    email: text().notNull().unique('users_email'),
    name: text(),
    birthDate: date(),
    sex: text().$type<Sex>(),
    bloodGroup: text().$type<BloodGroup>(),
    patientCode: text().notNull().unique('users_patient_code'),
    facilityId: uuid().references(() => facilities.id),
    createdAt: instant().notNull(),
  },
  (table) => [index('users_facility').on(table.facilityId), wordIndex('users_name', folded(table.name))],
);
