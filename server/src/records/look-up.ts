import { LOOK_UP_NEEDED, type FoundPatient, type LookUpInput } from '@halewise/core/records/look-up';
import { DAY_MS, HOUR_MS } from '@halewise/core/time/durations';
import type { User } from '@halewise/core/users/user';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { facilityIdOf } from '../accounts/workplace';
import type { Database } from '../database/connect';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { countAgainst, type RateLimit } from '../rate-limits/rate-limit';
import { users } from '../users/tables';
import { logAccess } from './access-log';
import { recordAccesses } from './tables';

const LOOK_UPS: RateLimit = { name: 'look-ups', max: 60, windowMs: HOUR_MS };
const MAX_WRONG_DATES_A_DAY = 5;
const LOOK_UP_LIFETIME_MS = HOUR_MS;

function madeWithin(spanMs: number, now: Date): SQL {
  return gt(recordAccesses.at, new Date(now.getTime() - spanMs).toISOString());
}

async function refuseGuessing(tx: Database, staff: User, patientId: string, now: Date): Promise<void> {
  const wrongDates = await tx.$count(
    recordAccesses,
    and(
      eq(recordAccesses.patientId, patientId),
      eq(recordAccesses.facilityId, facilityIdOf(staff)),
      eq(recordAccesses.kind, 'failed_look_up'),
      madeWithin(DAY_MS, now),
    ),
  );
  if (wrongDates >= MAX_WRONG_DATES_A_DAY) {
    throw new Refusal(429, 'rate_limited', 'Too many wrong birth dates were tried for this code. Try again tomorrow.');
  }
}

/** An unknown code and a wrong birth date get the same answer, and both are logged. */
export async function lookUpPatient(parts: ServerParts, staff: User, input: LookUpInput): Promise<FoundPatient> {
  await countAgainst(parts, LOOK_UPS, staff.id);
  const now = parts.now();

  const found = await parts.db.transaction(async (tx) => {
    // The lock makes guesses sent together take turns, so that each is counted.
    const [patient] = await tx
      .select()
      .from(users)
      .where(and(eq(users.patientCode, input.code), eq(users.role, 'patient'), eq(users.standing, 'active')))
      .for('no key update');
    if (patient) await refuseGuessing(tx, staff, patient.id, now);

    const isMatch = patient?.birthDate === input.birthDate;
    const kind = isMatch ? 'look_up' : 'failed_look_up';
    const lookUpId = await logAccess(tx, staff, { kind, patientId: patient?.id, at: now.toISOString() });
    return isMatch ? { lookUpId, name: patient.name ?? '' } : null;
  });
  if (!found) throw new Refusal(404, 'not_found', 'Nobody has that code and birth date. Check both with the patient.');
  return found;
}

/** The id of the patient whom this member of staff has just confirmed. */
export async function confirmedPatientId(db: Database, staff: User, lookUpId: string, now: Date): Promise<string> {
  const [lookUp] = await db
    .select()
    .from(recordAccesses)
    .where(
      and(
        eq(recordAccesses.id, lookUpId),
        eq(recordAccesses.staffId, staff.id),
        eq(recordAccesses.facilityId, facilityIdOf(staff)),
        eq(recordAccesses.kind, 'look_up'),
        madeWithin(LOOK_UP_LIFETIME_MS, now),
      ),
    );
  if (!lookUp?.patientId) throw new Refusal(404, LOOK_UP_NEEDED, 'A look-up lasts an hour. Find the patient again.');
  return lookUp.patientId;
}
