import type { CareSearch, DoctorMatch, FacilityMatch } from '@halewise/core/care/search';
import type { Page } from '@halewise/core/contracts/page';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { firstFreeStart, nextFreeIn, type Asker } from '../free-slots';
import { doctors, slots } from '../tables';
import { nearestFirst } from './nearest-first';
import { answersTo, DOCTOR, FACILITY } from './typed-words';

function practisesHere({ specialty }: CareSearch): SQL | undefined {
  return and(
    eq(doctors.facilityId, facilities.id),
    eq(doctors.isRetired, false),
    specialty && eq(doctors.specialty, specialty),
  );
}

export function nearbyDoctors(db: Database, search: CareSearch, asker: Asker): Promise<Page<DoctorMatch>> {
  return nearestFirst(search, async ({ distance, isForgiving, isInReach }) => {
    const rows = await db
      .select({ doctor: doctors, facility: facilities, metres: distance, start: firstFreeStart(asker) })
      .from(facilities)
      .innerJoin(doctors, practisesHere(search))
      .where(and(answersTo(DOCTOR, search.q, isForgiving), isInReach(doctors.id)))
      .orderBy(distance, doctors.id)
      .limit(search.limit + 1);
    return rows.map(({ doctor, facility, metres, start }) => ({
      ...doctor,
      facility,
      metres,
      nextFree: nextFreeIn(facility.timeZone, start),
    }));
  });
}

export function nearbyFacilities(db: Database, search: CareSearch, asker: Asker): Promise<Page<FacilityMatch>> {
  const hasDoctor = (such?: SQL): SQL => sql`exists (select from ${doctors} where ${and(practisesHere(search), such)})`;
  const soonest = sql`(select min(${firstFreeStart(asker)}) from ${doctors} where ${practisesHere(search)})`;

  return nearestFirst(search, async ({ distance, isForgiving, isInReach }) => {
    const byName = answersTo(FACILITY, search.q, isForgiving);
    const rows = await db
      .select({ facility: facilities, metres: distance, start: soonest.mapWith(slots.start) })
      .from(facilities)
      .where(
        and(
          search.specialty && hasDoctor(),
          byName && or(byName, hasDoctor(answersTo(DOCTOR, search.q, isForgiving))),
          isInReach(facilities.id),
        ),
      )
      .orderBy(distance, facilities.id)
      .limit(search.limit + 1);
    return rows.map(({ facility, metres, start }) => ({
      ...facility,
      metres,
      nextFree: nextFreeIn(facility.timeZone, start),
    }));
  });
}
