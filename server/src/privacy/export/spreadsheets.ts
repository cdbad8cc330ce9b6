import { DOSES_CSV_HEADER, dosesCsvLines } from '@halewise/core/privacy/doses-csv';
import { doseEvents } from '@halewise/core/reminders/doses';
import { markLog, type DoseMark } from '@halewise/core/reminders/mark';
import { reminderLog, versionLog } from '@halewise/core/reminders/reminder';
import { doseInstant, type Slot } from '@halewise/core/reminders/slots';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import { READINGS_CSV_HEADER, readingsCsvLines } from '@halewise/core/vitals/csv/export';
import { vitalLog } from '@halewise/core/vitals/reading';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { readEntries } from '../../logs/read';
import { logEntries } from '../../logs/tables';
import { pagesOf } from './logs';

const EARLIEST_DATE = '1900-01-01';
const DAYS_AT_A_TIME = 90;

export async function* vitalsCsv(db: Database, ownerId: string): AsyncGenerator<string> {
  yield READINGS_CSV_HEADER;
  for await (const readings of pagesOf(db, ownerId, vitalLog)) yield readingsCsvLines(readings);
}

async function marksBetween(db: Database, ownerId: string, from: CalendarDate, to: CalendarDate): Promise<DoseMark[]> {
  const { kind, sortKey, data } = logEntries;
  const rows = await db
    .select({ mark: sql<DoseMark>`${data}` })
    .from(logEntries)
    .where(and(eq(logEntries.ownerId, ownerId), eq(kind, markLog.kind), isNotNull(data), between(sortKey, from, to)));
  return rows.map(({ mark }) => mark);
}

/** All time up to `today`, in short spans from `firstStart` on. A mark can be older than any schedule. */
function* spansUpTo(today: CalendarDate, firstStart: CalendarDate): Generator<[CalendarDate, CalendarDate]> {
  let from = EARLIEST_DATE;
  for (let to = firstStart; to < today; to = addDays(to, DAYS_AT_A_TIME)) {
    yield [from, to];
    from = addDays(to, 1);
  }
  yield [from, today];
}

/** Every dose to the end of the person's day, oldest first. `clock` is what their own clock shows now. */
export async function* dosesCsv(db: Database, ownerId: string, clock: Slot): AsyncGenerator<string> {
  const reminders = await readEntries(db, ownerId, reminderLog);
  const versions = await readEntries(db, ownerId, versionLog);
  const [firstStart = clock.date] = [...reminders, ...versions].map(({ startDate }) => startDate).sort();

  yield DOSES_CSV_HEADER;
  for (const [from, to] of spansUpTo(clock.date, firstStart)) {
    const marks = await marksBetween(db, ownerId, from, to);
    yield dosesCsvLines(doseEvents({ reminders, versions, marks }, from, to, doseInstant(clock)));
  }
}
