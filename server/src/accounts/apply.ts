import type { CrewApplication, FacilityApplication } from '@halewise/core/accounts/application';
import type { User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { facilities } from '../facilities/tables';
import { applications, crews } from './tables';
import { takeRole } from './take-role';

export function applyForFacility(db: Database, userId: string, input: FacilityApplication, now: Date): Promise<User> {
  const { applicantName: name, licence, ...facility } = input;
  return db.transaction(async (tx) => {
    const { id: facilityId } = onlyRow(await tx.insert(facilities).values(facility).returning());
    const user = await takeRole(tx, userId, { role: 'staff', standing: 'pending', name, facilityId });
    await tx.insert(applications).values({ facilityId, applicantId: userId, licence, at: now.toISOString() });
    return user;
  });
}

export function applyAsCrew(db: Database, userId: string, input: CrewApplication, now: Date): Promise<User> {
  const { applicantName: name, licence, ...unit } = input;
  return db.transaction(async (tx) => {
    const user = await takeRole(tx, userId, { role: 'crew', standing: 'pending', name });
    // A rejected crew's new application takes the place of its old one.
    await tx.delete(crews).where(eq(crews.userId, userId));
    await tx.insert(crews).values({ userId, ...unit });
    await tx.insert(applications).values({ crewId: userId, applicantId: userId, licence, at: now.toISOString() });
    return user;
  });
}
