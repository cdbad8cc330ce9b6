import { randomInt } from 'node:crypto';
import { latestDateAt } from '@halewise/core/time/calendar';
import { newPatientCode } from '@halewise/core/users/patient-code';
import { birthDateErrors, type ProfileInput, type User } from '@halewise/core/users/user';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { invalid } from '../http/refusal';
import { users } from './tables';

export async function findOrCreateUser(db: Database, email: string, now: Date): Promise<User> {
  const [known] = await db.select().from(users).where(eq(users.email, email));
  if (known) return known;

  const [created] = await db
    .insert(users)
    .values({ email, patientCode: newPatientCode(randomInt), createdAt: now.toISOString() })
    .onConflictDoNothing()
    .returning();
  // Nothing is created when the code is taken, or when another request has just made the account.
  return created ?? findOrCreateUser(db, email, now);
}

export async function updateProfile(db: Database, user: User, edit: Partial<ProfileInput>, now: Date): Promise<User> {
  const errors = edit.birthDate && birthDateErrors(edit.birthDate, latestDateAt(now));
  if (errors) throw invalid(errors);
  if (Object.keys(edit).length === 0) return user;
  return onlyRow(await db.update(users).set(edit).where(eq(users.id, user.id)).returning());
}
