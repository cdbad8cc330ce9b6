import { randomInt } from 'node:crypto';
import { newPatientCode } from '@halewise/core/users/patient-code';
import type { User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow, violates } from '../database/errors';
import { users } from '../users/tables';

export async function renewPatientCode(db: Database, patientId: string): Promise<User> {
  const patientCode = newPatientCode(randomInt);
  try {
    return onlyRow(await db.update(users).set({ patientCode }).where(eq(users.id, patientId)).returning());
  } catch (error) {
    if (violates(error, 'users_patient_code')) return renewPatientCode(db, patientId);
    throw error;
  }
}
