import type { VitalType } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Months } from '@/src/store/logs/logs-slice';
import { perMonth } from '@/src/store/logs/per-month';

const sortedByType = perMonth((readings: readonly Reading[]) => {
  const byType: Record<VitalType, Reading[]> = { bp: [], hr: [], spo2: [], temp: [], glucose: [], resp: [] };
  for (const reading of readings) byType[reading.type].push(reading);
  return byType;
});

/** One vital's readings from an instant on, oldest first. */
export function readingsSince(months: Months<Reading>, type: VitalType, from: string): Reading[] {
  return sortedByType(months)
    .map((month) => month[type])
    .filter((readings) => (readings.at(-1)?.takenAt ?? '') >= from)
    .flatMap((readings) => readings.filter(({ takenAt }) => takenAt >= from));
}

/** One vital's last few readings, however old, oldest first. */
export function lastReadings(months: Months<Reading>, type: VitalType, count: number): Reading[] {
  let last: Reading[] = [];
  for (const month of sortedByType(months).reverse()) {
    last = [...month[type].slice(last.length - count), ...last];
    if (last.length >= count) break;
  }
  return last;
}

export function latestReading(months: Months<Reading>, type: VitalType): Reading | undefined {
  return lastReadings(months, type, 1)[0];
}

export function firstReading(months: Months<Reading>, type: VitalType): Reading | undefined {
  return sortedByType(months).find((month) => month[type].length > 0)?.[type][0];
}
