import { decisiveReadings, openAlerts } from '@halewise/core/vitals/alerts';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Months } from '@/src/store/logs/logs-slice';
import { perMonth } from '@/src/store/logs/per-month';

const decisiveByMonth = perMonth(decisiveReadings);

/** The open alerts of a whole history, at the cost of the month that last changed. */
export function standingAlerts(months: Months<Reading>, now: Date): Reading[] {
  return openAlerts(decisiveByMonth(months).flat(), now);
}
