import { wholeMonthsBetween } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import { verdictOn } from '@halewise/core/vitals/judge';
import type { Reading } from '@halewise/core/vitals/reading';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import type { Database } from '../database/connect';
import { readEntries } from '../logs/read';
import type { Sent } from '../logs/save';

/** A reading keeps the level that the phone showed. One sent without a level is judged here, by the same rule. */
export async function withLevels(
  db: Database,
  owner: User,
  readings: Sent<Reading, 'alertLevel'>[],
): Promise<Sent<Reading>[]> {
  const needsJudging = readings.some(({ alertLevel }) => !alertLevel);
  const thresholds = needsJudging ? await readEntries(db, owner.id, thresholdLog) : [];

  return readings.map((reading) => {
    if (reading.alertLevel) return { ...reading, alertLevel: reading.alertLevel };
    const date = reading.takenAt.slice(0, 10);
    const ageMonths = owner.birthDate ? wholeMonthsBetween(owner.birthDate, date) : null;
    const person = { ageMonths, thresholds, isMaternal: false };
    return { ...reading, ...verdictOn(reading, person) };
  });
}
