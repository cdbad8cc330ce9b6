import { babyLog } from '@halewise/core/baby/baby';
import { isMaternalOn, maternalPeriods, type MaternalPeriod } from '@halewise/core/pregnancy/maternity';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { earliestDateAt } from '@halewise/core/time/anywhere';
import { latestDateAt, wholeMonthsBetween } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import { verdictOn } from '@halewise/core/vitals/judge';
import type { Reading } from '@halewise/core/vitals/reading';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import type { Database } from '../database/connect';
import type { Sent } from '../logs/save';
import { shortLogsReader } from '../logs/short-logs';

const readLimitLogs = shortLogsReader('logs_behind_limits', [thresholdLog, pregnancyLog, babyLog]);

function hasLevel(reading: Sent<Reading, 'alertLevel'>): reading is Sent<Reading> {
  return reading.alertLevel !== undefined;
}

// The server knows no phone's time zone, so the stricter limits apply if they do on that moment's date anywhere.
function isMaternalAt(periods: MaternalPeriod[], moment: Date): boolean {
  return isMaternalOn(periods, earliestDateAt(moment)) || isMaternalOn(periods, latestDateAt(moment));
}

/** A reading keeps the level that the phone showed. One sent without a level is judged here, by the same rule. */
export async function withLevels(
  db: Database,
  owner: Pick<User, 'id' | 'birthDate'>,
  readings: Sent<Reading, 'alertLevel'>[],
): Promise<Sent<Reading>[]> {
  if (readings.every(hasLevel)) return readings;
  const entriesOf = await readLimitLogs(db, owner.id);
  const thresholds = entriesOf(thresholdLog);
  const periods = maternalPeriods({ pregnancies: entriesOf(pregnancyLog), babies: entriesOf(babyLog) });

  return readings.map((reading) => {
    if (hasLevel(reading)) return reading;
    const ageMonths = owner.birthDate ? wholeMonthsBetween(owner.birthDate, reading.takenAt.slice(0, 10)) : null;
    const isMaternal = periods.length > 0 && isMaternalAt(periods, new Date(reading.takenAt));
    return { ...reading, ...verdictOn(reading, { ageMonths, thresholds, isMaternal }) };
  });
}
