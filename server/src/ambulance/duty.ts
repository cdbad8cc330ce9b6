import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { crewDuties, type DutyRow } from './tables';

export async function startDuty(db: Database, crewId: string): Promise<void> {
  await db.insert(crewDuties).values({ crewId }).onConflictDoNothing();
}

/** The crew's last position goes with it. A job that they hold goes on. */
export async function endDuty(db: Database, crewId: string): Promise<void> {
  await db.delete(crewDuties).where(eq(crewDuties.crewId, crewId));
}

export async function dutyOf(db: Database, crewId: string): Promise<DutyRow | undefined> {
  const [duty] = await db.select().from(crewDuties).where(eq(crewDuties.crewId, crewId));
  return duty;
}
