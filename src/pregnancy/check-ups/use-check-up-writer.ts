import type { Log } from '@halewise/core/logs/log';
import {
  CHECK_UP_VITALS,
  hasSameValues,
  linkedReadingIds,
  vitalsOf,
  type CheckUp,
  type CheckUpVital,
} from '@halewise/core/pregnancy/check-up';
import { localDate, localMoment } from '@halewise/core/time/calendar';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import type { EnteredReading } from '@/src/alerts/judged';
import { useSaveReadings } from '@/src/alerts/use-save-readings';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { checkedEntry } from '@/src/store/logs/checked-entry';
import { useMonths, useNewId } from '@/src/store/logs/hooks';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { findReading } from './find-reading';

/** Both leave the form. Saving goes to the alert, when a new pressure or temperature raises one. */
interface CheckUpWriter<Entry> {
  save(values: Omit<Entry, 'id' | 'editedAt'>): Promise<void>;
  remove(): Promise<void>;
}

/** Writes a visit or a postnatal check, and keeps its pressure and temperature in step among her vitals. */
export function useCheckUpWriter<Entry extends CheckUp>(log: Log<Entry>, saved?: Entry): CheckUpWriter<Entry> {
  const { device, logs } = useServices();
  const vitals = useMonths(vitalLog);
  const saveReadings = useSaveReadings();
  const toast = useToast();
  const newIds = { checkUp: useNewId(), bp: useNewId(), temp: useNewId() };
  const id = saved?.id ?? newIds.checkUp;

  function savedReading(vital: CheckUpVital): Reading | undefined {
    const readingId = saved && linkedReadingIds(saved)?.[vital];
    return readingId ? findReading(vitals, readingId) : undefined;
  }

  function readingsOf(checkUp: Entry, now: Date): EnteredReading[] {
    const takenAt = (checkUp.date === localDate(now) ? now : localMoment(checkUp.date)).toISOString();
    return CHECK_UP_VITALS.flatMap((vital) => {
      const [values, before] = [vitalsOf(checkUp)[vital], savedReading(vital)];
      const movedTo = checkUp.date !== saved?.date && { takenAt };
      return values ? { id: newIds[vital], takenAt, ...before, ...values, ...movedTo } : [];
    });
  }

  async function save(values: Omit<Entry, 'id' | 'editedAt'>): Promise<void> {
    const checkUp = checkedEntry(log, { ...values, id }, device.now());
    const before = CHECK_UP_VITALS.flatMap((vital) => savedReading(vital) ?? []);
    const after = readingsOf(checkUp, device.now());
    const changed = after.filter(
      (one) => !before.some((old) => hasSameValues(old, one) && old.takenAt === one.takenAt),
    );
    const cleared = before.filter((old) => !after.some((one) => one.id === old.id));

    await Promise.all([
      logs.save(log, { ...checkUp, readingIds: Object.fromEntries(after.map((one) => [one.type, one.id])) }),
      ...cleared.map((reading) => logs.remove(vitalLog, reading.id)),
      changed.length > 0 && saveReadings(changed),
    ]);
    if (changed.length === 0) goBack();
    toast(copy.common.saved);
  }

  async function remove(): Promise<void> {
    const readings = CHECK_UP_VITALS.flatMap((vital) => savedReading(vital) ?? []);
    await Promise.all([...readings.map((reading) => logs.remove(vitalLog, reading.id)), logs.remove(log, id)]);
    goBack();
  }

  return { save, remove };
}
