import type { DoctorDetail, FacilityDetail } from '@halewise/core/care/doctor';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import { foundOr404 } from '../../http/refusal';
import { readDoctors } from '../doctors/queries';
import type { Asker } from '../free-slots';
import { doctors } from '../tables';

const isVerified = eq(facilities.verified, true);

/** A retired doctor keeps a page, for the patients who saw them. */
export async function doctorPage(db: Database, doctorId: string, asker: Asker): Promise<DoctorDetail> {
  return foundOr404(await readDoctors(db, and(eq(doctors.id, doctorId), isVerified), asker), 'doctor');
}

export async function facilityPage(db: Database, facilityId: string, asker: Asker): Promise<FacilityDetail> {
  const isThisOne = and(eq(facilities.id, facilityId), isVerified);
  const [found, practising] = await Promise.all([
    db.select().from(facilities).where(isThisOne),
    readDoctors(db, and(isThisOne, eq(doctors.isRetired, false)), asker),
  ]);
  return { ...foundOr404(found, 'facility'), doctors: practising };
}
