import { naturalId, type Log } from '@halewise/core/logs/log';
import {
  CHECK_UP_VITALS,
  hasSameValues,
  linkedReadingIds,
  vitalsOf,
  withCurrentReadings,
  type CheckUp,
  type Linked,
  type ReadingIds,
} from '@halewise/core/pregnancy/check-up';
import { isSomewhereOn } from '@halewise/core/time/anywhere';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { isBackdated } from '@halewise/core/vitals/alerts';
import type { VitalValues } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { findEntries } from '../logs/read';
import type { LogHooks } from '../logs/save';
import { logEntries } from '../logs/tables';
import { deleteEntryTree, writeEntries } from '../logs/write';
import { withLevels } from '../vitals/levels';

/** A deletion is final, so a pressure that is cleared and entered again takes the next id in a fixed chain. */
async function findPlace(tx: Database, ownerId: string, key: string): Promise<{ id: string; stored?: Reading }> {
  const id = naturalId(ownerId, vitalLog, key);
  const stored = (await findEntries(tx, ownerId, vitalLog, [id])).get(id);
  return stored === null ? findPlace(tx, ownerId, id) : { id, stored };
}

async function writeReading(
  tx: Database,
  ownerId: string,
  { date, editedAt }: CheckUp,
  values: VitalValues & { id: string },
): Promise<void> {
  const enteredAt = new Date(editedAt);
  const takenAt = isSomewhereOn(date, enteredAt) ? editedAt : `${date}T12:00:00.000Z`;
  const sent = { ...values, takenAt, isBackdated: isBackdated(takenAt, enteredAt) || undefined };
  const judged = await withLevels(tx, { id: ownerId, birthDate: null }, [sent]);
  const readings = judged.map((reading) => ({ ...reading, editedAt }));
  await writeEntries(tx, ownerId, vitalLog, readings);
}

function agree(reading: Reading, values: VitalValues, date: CalendarDate): boolean {
  return hasSameValues(reading, values) && isSomewhereOn(date, new Date(reading.takenAt));
}

async function keepReadingsInStep(tx: Database, ownerId: string, checkUp: CheckUp): Promise<ReadingIds> {
  const ids: ReadingIds = {};
  for (const vital of CHECK_UP_VITALS) {
    const { id, stored } = await findPlace(tx, ownerId, `${checkUp.id}/${vital}`);
    const values = vitalsOf(checkUp)[vital];
    if (values) {
      ids[vital] = id;
      if (!stored || !agree(stored, values, checkUp.date)) await writeReading(tx, ownerId, checkUp, { ...values, id });
    } else if (stored) {
      await deleteEntryTree(tx, ownerId, vitalLog, id);
    }
  }
  return ids;
}

/** Makes a check-up's pressure and temperature ordinary vitals, for callers that have not done so as a phone does. */
export function checkUpHooks(log: Log): LogHooks<CheckUp> {
  return {
    async afterSave(tx, ownerId, stored) {
      for (const checkUp of stored.filter(({ readingIds }) => !readingIds)) {
        const serverReadingIds = await keepReadingsInStep(tx, ownerId, checkUp);
        await tx
          .update(logEntries)
          .set({ data: { ...checkUp, serverReadingIds } })
          .where(and(eq(logEntries.ownerId, ownerId), eq(logEntries.id, checkUp.id), eq(logEntries.kind, log.kind)));
      }
    },
    async afterDelete(tx, ownerId, { serverReadingIds = {} }) {
      for (const id of Object.values(serverReadingIds)) await deleteEntryTree(tx, ownerId, vitalLog, id);
    },
  };
}

/** Gives check-ups their readings as these stand now. Entries of any other log come back as they are. */
export async function followReadings<Entry extends Linked>(
  db: Database,
  ownerId: string,
  entries: Entry[],
): Promise<Entry[]> {
  const ids = entries.flatMap((entry) => Object.values(linkedReadingIds(entry) ?? {}));
  const readings = await findEntries(db, ownerId, vitalLog, ids);
  return entries.map((entry) => withCurrentReadings(entry, (id) => readings.get(id)));
}
