import type { Reading } from '@halewise/core/vitals/reading';
import type { Months } from '@/src/store/logs/logs-slice';
import { perMonth } from '@/src/store/logs/per-month';

const indexEachMonth = perMonth((readings: readonly Reading[]) => new Map(readings.map((one) => [one.id, one])));

export function findReading(vitals: Months<Reading>, id: string): Reading | undefined {
  const month = indexEachMonth(vitals).find((byId) => byId.has(id));
  return month?.get(id);
}
