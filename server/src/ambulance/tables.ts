import type { JobOutcome } from '@halewise/core/ambulance/dispatch';
import type { EmergencyCard } from '@halewise/core/ambulance/emergency-card';
import type { Ending, RequestStatus } from '@halewise/core/ambulance/status';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';

export const ONE_JOB_A_CREW = 'ambulance_requests_one_job';

export const ambulanceRequests = pgTable(
  'ambulance_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    note: text().notNull(),
    callBackNumber: text(),
    card: json().$type<EmergencyCard>(),
    status: text().$type<RequestStatus>().notNull().default('requested'),
    ending: text().$type<Ending>(),
    wasHandedBack: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When the status last changed. */
    updatedAt: instant().notNull(),
    lapsesAt: instant().notNull(),
    // The rest is set only while a crew holds the request.
    crewId: uuid()
      .unique(ONE_JOB_A_CREW)
      .references(() => users.id, { onDelete: 'set null' }),
    acceptedAt: instant(),
    arrivedAt: instant(),
    crewLat: doublePrecision(),
    crewLng: doublePrecision(),
    crewAt: instant(),
  },
  (table) => [
    uniqueIndex('ambulance_requests_one_open')
      .on(table.patientId)
      .where(sql`${table.ending} is null`),
    index('ambulance_requests_patient').on(table.patientId),
    index('ambulance_requests_waiting')
      .on(table.lapsesAt)
      .where(sql`${table.status} = 'requested'`),
  ],
);
export type RequestRow = typeof ambulanceRequests.$inferSelect;

/** A row for each crew on duty. The position has no index: it changes every few seconds, and the table is small. */
export const crewDuties = pgTable('crew_duties', {
  crewId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  crewLat: doublePrecision(),
  crewLng: doublePrecision(),
  crewAt: instant(),
});
export type DutyRow = typeof crewDuties.$inferSelect;

export const crewDeclines = pgTable(
  'crew_declines',
  {
    requestId: uuid()
      .notNull()
      .references(() => ambulanceRequests.id, { onDelete: 'cascade' }),
    crewId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.crewId] }), index('crew_declines_crew').on(table.crewId)],
);

/** A crew's own history. It holds nothing about the patient, so it outlives their account. */
export const crewPastJobs = pgTable(
  'crew_past_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    crewId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    outcome: text().$type<JobOutcome>().notNull(),
    acceptedAt: instant().notNull(),
    arrivedAt: instant(),
    endedAt: instant().notNull(),
  },
  (table) => [index('crew_past_jobs_in_order').on(table.crewId, table.endedAt, table.id)],
);
