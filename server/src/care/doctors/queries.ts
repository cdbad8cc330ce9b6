import type { DoctorDetail, DoctorInput, NewDoctor } from '@halewise/core/care/doctor';
import type { User } from '@halewise/core/users/user';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { workplaceOf } from '../../facilities/queries';
import { facilities } from '../../facilities/tables';
import { conflict, foundOr404 } from '../../http/refusal';
import { firstFreeStart, nextFreeIn, type Asker } from '../free-slots';
import { appointments, doctors } from '../tables';

const MAX_DOCTORS = 2000;

export function worksWith(staff: User): SQL {
  return sql`${doctors.facilityId} = ${staff.facilityId}`;
}

export async function readDoctors(db: Database, which: SQL | undefined, asker: Asker): Promise<DoctorDetail[]> {
  const rows = await db
    .select({ doctor: doctors, facility: facilities, start: firstFreeStart(asker) })
    .from(doctors)
    .innerJoin(facilities, eq(facilities.id, doctors.facilityId))
    .where(which)
    .orderBy(doctors.isRetired, doctors.searchName);
  return rows.map(({ doctor, facility, start }) => ({
    ...doctor,
    facility,
    nextFree: doctor.isRetired ? null : nextFreeIn(facility.timeZone, start),
  }));
}

export async function ownDoctor(db: Database, staff: User, doctorId: string, now: Date): Promise<DoctorDetail> {
  const which = and(eq(doctors.id, doctorId), worksWith(staff));
  return foundOr404(await readDoctors(db, which, { userId: staff.id, now }), 'doctor');
}

/** Until the transaction ends, nobody books this doctor or changes their slots. */
export async function lockOwnDoctor(tx: Database, staff: User, doctorId: string): Promise<void> {
  const which = and(eq(doctors.id, doctorId), worksWith(staff));
  foundOr404(await tx.select({ id: doctors.id }).from(doctors).where(which).for('no key update'), 'doctor');
}

export async function addDoctor(db: Database, staff: User, input: NewDoctor): Promise<DoctorDetail> {
  const facility = await workplaceOf(db, staff);
  if ((await db.$count(doctors, worksWith(staff))) >= MAX_DOCTORS) {
    throw conflict('too_many_doctors', `A facility can list up to ${MAX_DOCTORS} doctors.`);
  }
  const added = await db
    .insert(doctors)
    .values({ ...input, facilityId: facility.id })
    .onConflictDoUpdate({ target: doctors.id, set: input, setWhere: worksWith(staff) })
    .returning();
  return { ...foundOr404(added, 'doctor'), facility, nextFree: null };
}

export async function editDoctor(
  db: Database,
  staff: User,
  doctorId: string,
  edit: DoctorInput | { isRetired: boolean },
  now: Date,
): Promise<DoctorDetail> {
  await db
    .update(doctors)
    .set(edit)
    .where(and(eq(doctors.id, doctorId), worksWith(staff)));
  return ownDoctor(db, staff, doctorId, now);
}

export function retireDoctor(db: Database, staff: User, doctorId: string, now: Date): Promise<DoctorDetail> {
  return db.transaction(async (tx) => {
    await lockOwnDoctor(tx, staff, doctorId);
    const isExpected = and(
      eq(appointments.doctorId, doctorId),
      inArray(appointments.status, ['requested', 'confirmed']),
      gt(appointments.start, now.toISOString()),
    );
    if ((await tx.$count(appointments, isExpected)) > 0) {
      throw conflict('has_visits', 'Patients still expect to see this doctor. Decline or cancel those visits first.');
    }
    return editDoctor(tx, staff, doctorId, { isRetired: true }, now);
  });
}
