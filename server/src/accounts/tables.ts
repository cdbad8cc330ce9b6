import type { ApplicationStatus } from '@halewise/core/accounts/application';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { folded, wordIndex } from '../facilities/name-search';
import { facilities } from '../facilities/tables';
import { users } from '../users/tables';

export const crews = pgTable(
  'crews',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    unitName: text().notNull(),
    phone: text().notNull(),
  },
  (table) => [wordIndex('crews_name', folded(table.unitName))],
);

/** Where a facility or a crew stands with the moderators. Each row is for one or the other. */
export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .unique('applications_facility')
      .references(() => facilities.id),
    crewId: uuid()
      .unique('applications_crew')
      .references(() => crews.userId, { onDelete: 'cascade' }),
    applicantId: uuid().references(() => users.id, { onDelete: 'set null' }),
    licence: text().notNull(),
    status: text().$type<ApplicationStatus>().notNull().default('pending'),
    reason: text(),
    at: instant().notNull(),
  },
  (table) => [
    index('applications_in_order').on(table.status, table.at, table.id),
    index('applications_applicant').on(table.applicantId),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    inviteeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    inviterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    unique('invitations_one_each').on(table.inviteeId, table.facilityId),
    index('invitations_facility').on(table.facilityId),
    index('invitations_inviter').on(table.inviterId),
  ],
);
