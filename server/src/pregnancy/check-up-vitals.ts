import { naturalId } from '@halewise/core/logs/log';
import { CHECK_UP_VITALS, readingKey, vitalsOf, type CheckUp } from '@halewise/core/pregnancy/check-up';
import type { VitalValues } from '@halewise/core/vitals/measures';
import { vitalLog } from '@halewise/core/vitals/reading';
import type { Database } from '../database/connect';
import { findEntries } from '../logs/read';
import type { LogHooks } from '../logs/save';
import { deleteEntryTree, writeEntries } from '../logs/write';
import { withLevels } from '../vitals/levels';

/** A deletion is final, so a pressure that is cleared and entered again takes the next id in a fixed chain. */
async function usableId(tx: Database, ownerId: string, key: string): Promise<string> {
  const id = naturalId(ownerId, vitalLog, key);
  const isDeleted = (await findEntries(tx, ownerId, vitalLog, [id])).get(id) === null;
  return isDeleted ? usableId(tx, ownerId, id) : id;
}

async function writeReading(
  tx: Database,
  ownerId: string,
  { date, editedAt }: CheckUp,
  values: VitalValues & { id: string },
): Promise<void> {
  const noon = `${date}T12:00:00.000Z`;
  const takenAt = noon < editedAt ? noon : editedAt;
  const judged = await withLevels(tx, { id: ownerId, birthDate: null }, [{ ...values, takenAt }]);
  const readings = judged.map((reading) => ({ ...reading, editedAt }));
  await writeEntries(tx, ownerId, vitalLog, readings);
}

async function keepReadingsInStep(tx: Database, ownerId: string, checkUp: CheckUp): Promise<void> {
  for (const vital of CHECK_UP_VITALS) {
    const id = await usableId(tx, ownerId, readingKey(checkUp.id, vital));
    const values = vitalsOf(checkUp)[vital];
    await (values ? writeReading(tx, ownerId, checkUp, { ...values, id }) : deleteEntryTree(tx, ownerId, vitalLog, id));
  }
}

/** Makes a check-up's pressure and temperature ordinary vitals, for callers that have not done so as a phone does. */
export const checkUpHooks: LogHooks<CheckUp> = {
  async afterSave(tx, ownerId, stored) {
    for (const checkUp of stored.filter(({ readingIds }) => !readingIds))
      await keepReadingsInStep(tx, ownerId, checkUp);
  },
  async afterDelete(tx, ownerId, { id, readingIds }) {
    for (const vital of CHECK_UP_VITALS) {
      const readingId = readingIds?.[vital] ?? (await usableId(tx, ownerId, readingKey(id, vital)));
      await deleteEntryTree(tx, ownerId, vitalLog, readingId);
    }
  },
};
