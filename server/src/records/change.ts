import type { HospitalRecord } from '@halewise/core/records/record';
import type { User } from '@halewise/core/users/user';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { removeFiles } from '../files/remove';
import { files } from '../files/tables';
import { conflict } from '../http/refusal';
import { notifyPatient } from '../inbox/notify';
import { markReadAbout, removeNoticesAbout } from '../inbox/queries';
import { readableBy, readRecord } from './read';
import { hospitalRecords } from './tables';

function standingRecord(user: User, id: string): SQL | undefined {
  return and(readableBy(user), eq(hospitalRecords.id, id), isNull(hospitalRecords.withdrawnAt));
}

export async function markSeen(db: Database, patient: User, id: string): Promise<HospitalRecord> {
  await db.update(hospitalRecords).set({ isNew: false }).where(standingRecord(patient, id));
  await markReadAbout(db, patient.id, id);
  return readRecord(db, patient, id);
}

export async function markPaid(db: Database, staff: User, id: string, paid: boolean): Promise<HospitalRecord> {
  const changed = await db
    .update(hospitalRecords)
    .set({ paid })
    .where(and(standingRecord(staff, id), eq(hospitalRecords.type, 'invoice')))
    .returning();
  const record = await readRecord(db, staff, id);
  if (changed.length === 0) throw conflict('not_payable', 'Only an invoice that has not been withdrawn can be paid.');
  return record;
}

/** Deletes the file, and keeps the record as a note of who withdrew it, when and why. A repeat changes nothing. */
export function withdrawRecord(
  db: Database,
  staff: User,
  id: string,
  reason: string,
  now: Date,
): Promise<HospitalRecord> {
  const at = now.toISOString();
  return db.transaction(async (tx) => {
    const [withdrawn] = await tx
      .update(hospitalRecords)
      .set({ withdrawnAt: at, withdrawnBy: staff.id, withdrawalReason: reason })
      .where(standingRecord(staff, id))
      .returning();
    if (withdrawn?.fileKey) await removeFiles(tx, eq(files.key, withdrawn.fileKey));
    if (withdrawn?.patientId) {
      const { patientId, facilityId, title } = withdrawn;
      await removeNoticesAbout(tx, patientId, id);
      await notifyPatient(tx, { patientId, facilityId, kind: 'record_withdrawn', subjectId: id, about: title, at });
    }
    return readRecord(tx, staff, id);
  });
}
