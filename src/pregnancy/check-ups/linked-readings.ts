import type { CheckUp } from '@halewise/core/pregnancy/check-up';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Months } from '@/src/store/logs/logs-slice';
import { perMonth } from '@/src/store/logs/per-month';

const indexEachMonth = perMonth((readings: readonly Reading[]) => new Map(readings.map((one) => [one.id, one])));

export function findReading(vitals: Months<Reading>, id: string | undefined): Reading | undefined {
  return id
    ? indexEachMonth(vitals)
        .find((month) => month.has(id))
        ?.get(id)
    : undefined;
}

/** A check-up with its readings as they stand now, since she can correct or delete them among her vitals. */
export function withLinkedReadings<Entry extends CheckUp>(checkUp: Entry, vitals: Months<Reading>): Entry {
  if (!checkUp.readingIds) return checkUp;
  const pressure = findReading(vitals, checkUp.readingIds.bp);
  const temperature = findReading(vitals, checkUp.readingIds.temp);
  return {
    ...checkUp,
    bpSys: pressure?.value1,
    bpDia: pressure?.value2,
    temperature: temperature?.value1,
    temperatureUnit: temperature?.unit,
  };
}
