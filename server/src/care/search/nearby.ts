import type { CareSearch, DoctorMatch, FacilityMatch } from '@halewise/core/care/search';
import { id } from '@halewise/core/contracts/fields';
import type { Page } from '@halewise/core/contracts/page';
import { metresBetween } from '@halewise/core/geo/point';
import { and, eq, gte, or, sql, type SQL, type SQLWrapper, type Subquery } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/connect';
import { searchForgivingly, type Matcher } from '../../facilities/name-search';
import { facilities } from '../../facilities/tables';
import { nearness } from '../../geo/nearness';
import { readCursor, toPage } from '../../http/paging';
import { firstFreeStart, nextFreeIn, type Asker } from '../free-slots';
import { doctors, slots } from '../tables';
import { SPECIALTY_WORDS } from './specialty-words';

const cursorKey = z.tuple([z.number(), id, z.boolean()]);

const facilityText = sql`concat_ws(' ', ${facilities.searchName}, replace(${facilities.kind}, 'lab', 'laboratory'))`;
const specialtyWords = sql`${JSON.stringify(SPECIALTY_WORDS)}::jsonb ->> ${doctors.specialty}`;
const doctorText = sql`concat_ws(' ', 'dr doctor', ${doctors.searchName}, ${doctors.specialty}, ${specialtyWords}, ${facilityText})`;

/** What a page of either kind of match is read with. */
interface PageParts {
  /** The verified facilities in reach, which the index yields nearest first. */
  inReach: Subquery & { id: SQLWrapper; gap: SQL.Aliased<number> };
  matches: Matcher;
  isPastCursor(rowId: SQLWrapper): SQL | undefined;
}

async function nearestFirst<Row extends { id: string; gap: number }>(
  db: Database,
  search: CareSearch,
  read: (parts: PageParts) => Promise<Row[]>,
): Promise<Page<Row>> {
  const [lastGap = 0, lastId, wasForgiving] = readCursor(search.cursor, cursorKey) ?? [];
  const near = nearness(facilities, search);
  const inReach = db
    .select({ id: facilities.id, gap: near.order.as('gap') })
    .from(facilities)
    .where(
      and(eq(facilities.verified, true), near.isWithin(search.radius), lastId ? gte(near.order, lastGap) : undefined),
    )
    .orderBy(near.order)
    .as('in_reach');
  const isPastCursor: PageParts['isPastCursor'] = (rowId) =>
    lastId ? sql`(${inReach.gap}, ${rowId}) > (${lastGap}, ${lastId})` : undefined;

  const { rows, isForgiving } = await searchForgivingly(
    search.q ?? '',
    (matches) => read({ inReach, matches, isPastCursor }),
    wasForgiving,
  );
  return toPage(rows, search.limit, (last) => [last.gap, last.id, isForgiving]);
}

function practisesHere({ specialty }: CareSearch): SQL | undefined {
  return and(
    eq(doctors.facilityId, facilities.id),
    eq(doctors.isRetired, false),
    specialty && eq(doctors.specialty, specialty),
  );
}

export function nearbyDoctors(db: Database, search: CareSearch, asker: Asker): Promise<Page<DoctorMatch>> {
  return nearestFirst(db, search, async ({ inReach, matches, isPastCursor }) => {
    const rows = await db
      .select({ doctor: doctors, facility: facilities, gap: inReach.gap, start: firstFreeStart(asker) })
      .from(inReach)
      .innerJoin(facilities, eq(facilities.id, inReach.id))
      .innerJoin(doctors, practisesHere(search))
      .where(and(matches(doctorText), isPastCursor(doctors.id)))
      .orderBy(inReach.gap, doctors.id)
      .limit(search.limit + 1);
    return rows.map(({ doctor, facility, gap, start }) => ({
      ...doctor,
      facility,
      gap,
      metres: metresBetween(search, facility),
      nextFree: nextFreeIn(facility.timeZone, start),
    }));
  });
}

export function nearbyFacilities(db: Database, search: CareSearch, asker: Asker): Promise<Page<FacilityMatch>> {
  const hasDoctor = (such?: SQL): SQL => sql`exists (select from ${doctors} where ${and(practisesHere(search), such)})`;
  const soonest = sql`(select min(${firstFreeStart(asker)}) from ${doctors} where ${practisesHere(search)})`;

  return nearestFirst(db, search, async ({ inReach, matches, isPastCursor }) => {
    const byName = matches(facilityText);
    const rows = await db
      .select({ facility: facilities, gap: inReach.gap, start: soonest.mapWith(slots.start) })
      .from(inReach)
      .innerJoin(facilities, eq(facilities.id, inReach.id))
      .where(
        and(
          search.specialty && hasDoctor(),
          byName && or(byName, hasDoctor(matches(doctorText))),
          isPastCursor(facilities.id),
        ),
      )
      .orderBy(inReach.gap, facilities.id)
      .limit(search.limit + 1);
    return rows.map(({ facility, gap, start }) => ({
      ...facility,
      gap,
      metres: metresBetween(search, facility),
      nextFree: nextFreeIn(facility.timeZone, start),
    }));
  });
}
