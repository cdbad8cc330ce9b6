import type { User } from '@halewise/core/users/user';
import { eq, getTableName, sql } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import type { Database } from '../database/connect';
import { onlyRow } from '../database/errors';
import { conflict } from '../http/refusal';
import { users } from '../users/tables';
import { invitations } from './tables';

const TABLES_OF_A_BLANK_ACCOUNT: string[] = [getTableName(sessions), getTableName(invitations)];

/** Follows the database's own list of what refers to a user, so that no feature's data can be overlooked. */
async function holdsPatientData(tx: Database, patient: User): Promise<boolean> {
  if (patient.birthDate ?? patient.sex ?? patient.bloodGroup) return true;

  const references = await tx.execute<{ relname: string; attname: string }>(sql`
    select relname, attname from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass`);
  const searches = references.rows
    .filter(({ relname }) => !TABLES_OF_A_BLANK_ACCOUNT.includes(relname))
    .map((row) => sql`select from ${sql.identifier(row.relname)} where ${sql.identifier(row.attname)} = ${patient.id}`);
  const found = await tx.execute(sql`${sql.join(searches, sql` union all `)} limit 1`);
  return found.rows.length > 0;
}

/** Gives a blank account its role, or lets a rejected or removed one start again in the role that it has. */
export async function takeRole(
  tx: Database,
  userId: string,
  change: Pick<User, 'role' | 'standing'> & Partial<Pick<User, 'name' | 'facilityId'>>,
): Promise<User> {
  const user = onlyRow(await tx.select().from(users).where(eq(users.id, userId)).for('update'));
  const isStartingAgain = user.role === change.role && ['rejected', 'removed'].includes(user.standing);
  const isBlank = user.role === 'patient' && user.standing === 'active' && !(await holdsPatientData(tx, user));
  if (!isBlank && !isStartingAgain) {
    throw conflict('role_taken', 'This account is already in use. A new role needs another e-mail address.');
  }
  return onlyRow(await tx.update(users).set(change).where(eq(users.id, userId)).returning());
}
