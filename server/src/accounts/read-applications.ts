import type { Application, ApplicationsQuery } from '@halewise/core/accounts/application';
import type { Page } from '@halewise/core/contracts/page';
import type { User } from '@halewise/core/users/user';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { folded, matchesTyped } from '../facilities/name-search';
import { facilities } from '../facilities/tables';
import { olderThan } from '../http/newest-first';
import { toPage } from '../http/paging';
import { foundOr404 } from '../http/refusal';
import { users } from '../users/tables';
import { applications, crews } from './tables';

function readApplications(db: Database, which: SQL | undefined, limit: number): Promise<Application[]> {
  return db
    .select({
      ...getTableColumns(applications),
      kind: sql<Application['kind']>`coalesce(${facilities.kind}, 'crew')`,
      name: sql<string>`coalesce(${facilities.name}, ${crews.unitName})`,
      phone: sql<string>`coalesce(${facilities.phone}, ${crews.phone})`,
      address: facilities.address,
      place: { lat: facilities.lat, lng: facilities.lng, timeZone: facilities.timeZone },
      applicantName: users.name,
      applicantEmail: users.email,
    })
    .from(applications)
    .leftJoin(facilities, eq(facilities.id, applications.facilityId))
    .leftJoin(crews, eq(crews.userId, applications.crewId))
    .leftJoin(users, eq(users.id, applications.applicantId))
    .where(which)
    .orderBy(desc(applications.at), desc(applications.id))
    .limit(limit);
}

/** Each kind of name is searched in its own table, where its index is. */
function isNamed(db: Database, typed: string): SQL {
  const ofFacilities = db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .where(matchesTyped(facilities.searchName, typed));
  const ofCrews = db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(crews, eq(crews.userId, applications.crewId))
    .where(matchesTyped(folded(crews.unitName), typed));
  return inArray(applications.id, ofFacilities.unionAll(ofCrews));
}

export async function pageOfApplications(db: Database, query: ApplicationsQuery): Promise<Page<Application>> {
  const which = and(
    eq(applications.status, query.status),
    query.q ? isNamed(db, query.q) : undefined,
    olderThan(query.cursor, applications),
  );
  return toPage(await readApplications(db, which, query.limit + 1), query.limit, (last) => [last.at, last.id]);
}

export async function readApplication(db: Database, id: string): Promise<Application> {
  return foundOr404(await readApplications(db, eq(applications.id, id), 1), 'application');
}

/** The application of this person's facility or crew. */
export async function applicationOf(db: Database, user: User): Promise<Application | null> {
  const isTheirs = user.facilityId ? eq(applications.facilityId, user.facilityId) : eq(applications.crewId, user.id);
  return (await readApplications(db, isTheirs, 1))[0] ?? null;
}
