import { facility, facilityInput, type Facility, type FacilityInput } from '@halewise/core/facilities/facility';
import type { User } from '@halewise/core/users/user';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { workplaceOf } from '../facilities/queries';
import { facilities } from '../facilities/tables';
import type { App } from '../http/app';
import { invalid } from '../http/refusal';
import type { ServerParts } from '../parts';
import { worksWith } from './doctors/queries';
import { doctors, slots } from './tables';

async function hasSlotsAhead(db: Database, staff: User, now: Date): Promise<boolean> {
  const ahead = await db
    .select({ id: slots.id })
    .from(slots)
    .innerJoin(doctors, eq(doctors.id, slots.doctorId))
    .where(and(worksWith(staff), gt(slots.start, now.toISOString())))
    .limit(1);
  return ahead.length > 0;
}

async function editWorkplace(db: Database, staff: User, input: FacilityInput, now: Date): Promise<Facility> {
  const { id, timeZone } = await workplaceOf(db, staff);
  if (input.timeZone !== timeZone && (await hasSlotsAhead(db, staff, now))) {
    throw invalid({
      timeZone: 'A new zone would move the times of your slots and visits. Remove the coming slots first.',
    });
  }
  return onlyRow(await db.update(facilities).set(input).where(eq(facilities.id, id)).returning());
}

export function editWorkplaceRoute(app: App, { db, now }: ServerParts): void {
  app.put(
    '/workplace',
    { config: { roles: ['staff'] }, schema: { body: facilityInput, response: { 200: facility } } },
    ({ user, body }) => editWorkplace(db, user, body, now()),
  );
}
