import { naturalId } from '@halewise/core/logs/log';
import { CHECK_UP_VITALS, hasSameValues, readingKey, vitalsOf, type CheckUp } from '@halewise/core/pregnancy/check-up';
import { isSomewhereOn } from '@halewise/core/time/anywhere';
import { isBackdated } from '@halewise/core/vitals/alerts';
import type { VitalValues } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import type { Database } from '../database/connect';
import { findEntries } from '../logs/read';
import type { LogHooks } from '../logs/save';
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

async function keepReadingsInStep(tx: Database, ownerId: string, checkUp: CheckUp): Promise<void> {
  for (const vital of CHECK_UP_VITALS) {
    const { id, stored } = await findPlace(tx, ownerId, readingKey(checkUp.id, vital));
    const values = vitalsOf(checkUp)[vital];
    if (stored && values && hasSameValues(stored, values) && isSomewhereOn(checkUp.date, new Date(stored.takenAt)))
      continue;
    if (values) await writeReading(tx, ownerId, checkUp, { ...values, id });
    else if (stored) await deleteEntryTree(tx, ownerId, vitalLog, id);
  }
}

/** Makes a check-up's pressure and temperature ordinary vitals, for callers that have not done so as a phone does. */
export const checkUpHooks: LogHooks<CheckUp> = {
  async afterSave(tx, ownerId, stored) {
    const unlinked = stored.filter(({ readingIds }) => !readingIds);
    for (const checkUp of unlinked) await keepReadingsInStep(tx, ownerId, checkUp);
  },
  async afterDelete(tx, ownerId, { id, readingIds }) {
    for (const vital of CHECK_UP_VITALS) {
      const readingId = readingIds?.[vital] ?? (await findPlace(tx, ownerId, readingKey(id, vital))).id;
      await deleteEntryTree(tx, ownerId, vitalLog, readingId);
    }
  },
};
