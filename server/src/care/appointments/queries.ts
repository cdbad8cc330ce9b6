import type { Appointment } from '@halewise/core/care/appointment';
import { RUNNING_LATE_MS, statusAt } from '@halewise/core/care/appointment-rules';
import type { Page, PageQuery } from '@halewise/core/contracts/page';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import { and, asc, desc, eq, gt, gte, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { instantIn, onClockIn } from '../../facilities/facility-clock';
import { workplaceOf } from '../../facilities/queries';
import { facilities } from '../../facilities/tables';
import { momentKey } from '../../http/newest-first';
import { readCursor, toPage } from '../../http/paging';
import { foundOr404 } from '../../http/refusal';
import { users } from '../../users/tables';
import { worksWith } from '../doctors/queries';
import { appointments, doctors } from '../tables';

const SOONEST_FIRST = { sort: asc, comesAfter: gt };
const LATEST_FIRST = { sort: desc, comesAfter: lt };

export function isUpcomingAt(now: Date): SQL {
  const lateSince = new Date(now.getTime() - RUNNING_LATE_MS).toISOString();
  return sql`(${isWaitingAt(now)} or (${appointments.status} = 'confirmed' and ${appointments.start} > ${lateSince}))`;
}

function isWaitingAt(now: Date): SQL {
  return sql`(${appointments.status} = 'requested' and ${appointments.start} > ${now.toISOString()})`;
}

/** A patient's own appointments, or those at the staff's facility. The query must join `doctors`. */
export function isVisibleTo(user: User): SQL {
  return user.role === 'staff' ? worksWith(user) : eq(appointments.patientId, user.id);
}

async function readAppointments(
  db: Database,
  which: SQL | undefined,
  page: PageQuery,
  now: Date,
  { sort, comesAfter } = SOONEST_FIRST,
): Promise<Page<Appointment>> {
  const last = readCursor(page.cursor, momentKey);
  const rows = await db
    .select({
      stored: appointments,
      patientName: users.name,
      doctorName: doctors.name,
      specialty: doctors.specialty,
      facility: facilities,
    })
    .from(appointments)
    .innerJoin(users, eq(users.id, appointments.patientId))
    .innerJoin(doctors, eq(doctors.id, appointments.doctorId))
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(
      and(which, last && comesAfter(sql`(${appointments.start}, ${appointments.id})`, sql`(${last[0]}, ${last[1]})`)),
    )
    .orderBy(sort(appointments.start), sort(appointments.id))
    .limit(page.limit + 1);

  const items = rows.map(({ stored, ...joined }) => ({
    ...stored,
    ...joined,
    patientName: joined.patientName ?? '',
    ...onClockIn(joined.facility.timeZone, stored.start),
    status: statusAt(stored, now),
  }));
  return toPage(items, page.limit, (item) => [item.start, item.id]);
}

export async function oneAppointment(db: Database, user: User, appointmentId: string, now: Date): Promise<Appointment> {
  const { items } = await readAppointments(
    db,
    and(eq(appointments.id, appointmentId), isVisibleTo(user)),
    { limit: 1 },
    now,
  );
  return foundOr404(items, 'appointment');
}

export function upcomingAppointments(
  db: Database,
  patient: User,
  page: PageQuery,
  now: Date,
): Promise<Page<Appointment>> {
  return readAppointments(db, and(isVisibleTo(patient), isUpcomingAt(now)), page, now);
}

export function pastAppointments(db: Database, patient: User, page: PageQuery, now: Date): Promise<Page<Appointment>> {
  return readAppointments(db, and(isVisibleTo(patient), not(isUpcomingAt(now))), page, now, LATEST_FIRST);
}

export function waitingRequests(db: Database, staff: User, page: PageQuery, now: Date): Promise<Page<Appointment>> {
  return readAppointments(db, and(isVisibleTo(staff), isWaitingAt(now)), page, now);
}

/** The visits of one day, by the facility's own clock. */
export async function visitsOn(
  db: Database,
  staff: User,
  { date, ...page }: PageQuery & { date: CalendarDate },
  now: Date,
): Promise<Page<Appointment>> {
  const { timeZone } = await workplaceOf(db, staff);
  const which = and(
    isVisibleTo(staff),
    inArray(appointments.status, ['confirmed', 'completed', 'missed']),
    gte(appointments.start, instantIn(timeZone, date, '00:00')),
    lt(appointments.start, instantIn(timeZone, addDays(date, 1), '00:00')),
  );
  return readAppointments(db, which, page, now);
}
