import { babyLog } from '@halewise/core/baby/baby';
import { maternityStatus, type MaternityStatus } from '@halewise/core/pregnancy/maternity';
import { feedingLog, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import type { Database } from '../database/connect';
import { shortLogsReader } from '../logs/short-logs';

const readRecords = shortLogsReader('maternity_records', [pregnancyLog, babyLog, postnatalLog, feedingLog]);

export async function readMaternityStatus(
  db: Database,
  ownerId: string,
  today: CalendarDate,
): Promise<MaternityStatus> {
  const entriesOf = await readRecords(db, ownerId);
  const feedings = [...entriesOf(postnatalLog), ...entriesOf(feedingLog)];
  return maternityStatus({ pregnancies: entriesOf(pregnancyLog), babies: entriesOf(babyLog), feedings }, today);
}
