import type { HospitalRecord, RecordInput } from '@halewise/core/records/record';
import { futureDateErrors } from '@halewise/core/time/anywhere';
import type { User } from '@halewise/core/users/user';
import { and, eq } from 'drizzle-orm';
import { facilityIdOf } from '../accounts/workplace';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { files } from '../files/tables';
import { ownedAmong } from '../files/upload';
import { foundOr404, invalid } from '../http/refusal';
import { notifyPatient } from '../inbox/notify';
import { confirmedPatientId } from './look-up';
import { readableBy, readRecord } from './read';
import { hospitalRecords } from './tables';

/** From here on the record, not the uploader, decides who reads the file. */
export async function handOverFile(tx: Database, staff: User, key: string): Promise<void> {
  const handedOver = await tx
    .update(files)
    .set({ ownerId: null, expiresAt: null })
    .where(ownedAmong(staff.id, [key]))
    .returning();
  if (foundOr404(handedOver, 'file').mime !== 'application/pdf') throw invalid({ fileKey: 'A record must be a PDF.' });
}

/** Publishing the same upload to the same patient again answers with the record that it made the first time. */
export async function publishRecord(db: Database, staff: User, input: RecordInput, now: Date): Promise<HospitalRecord> {
  const { lookUpId, ...details } = input;
  const errors = futureDateErrors({ issuedAt: details.issuedAt }, now);
  if (errors) throw invalid(errors);
  const parties = { patientId: await confirmedPatientId(db, staff, lookUpId, now), facilityId: facilityIdOf(staff) };
  const at = now.toISOString();

  return db.transaction(async (tx) => {
    const isSame = and(eq(hospitalRecords.fileKey, details.fileKey), eq(hospitalRecords.patientId, parties.patientId));
    const [earlier] = await tx
      .select()
      .from(hospitalRecords)
      .where(and(readableBy(staff), isSame));
    if (earlier) return readRecord(tx, staff, earlier.id);

    await handOverFile(tx, staff, details.fileKey);
    const record = { ...details, ...parties, publishedAt: at, publishedBy: staff.id };
    const { id } = onlyRow(await tx.insert(hospitalRecords).values(record).returning());
    await notifyPatient(tx, { ...parties, kind: 'record_published', subjectId: id, about: details.title, at });
    return readRecord(tx, staff, id);
  });
}
