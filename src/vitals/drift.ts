import { addDays, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import { DRIFT_WINDOW_DAYS, findDrift, type Drift } from '@halewise/core/vitals/drift';
import { vitalType, type VitalType } from '@halewise/core/vitals/measures';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { createSelector } from '@reduxjs/toolkit';
import { useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import type { Months } from '@/src/store/logs/logs-slice';
import { selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { readingsSince } from './readings-by-type';

/** The readings from which a vital's usual range and drift are worked out. */
export function baselineReadings(months: Months<Reading>, type: VitalType, today: CalendarDate): Reading[] {
  return readingsSince(months, type, localMoment(addDays(today, -DRIFT_WINDOW_DAYS), '00:00').toISOString());
}

export const selectDrifts = createSelector(
  (state: AppState) => selectMonths(state, vitalLog),
  (_state: AppState, today: CalendarDate) => today,
  (months, today): Drift[] =>
    vitalType.options.flatMap((type) => findDrift(baselineReadings(months, type, today), type, today) ?? []),
);

export function useDrifts(): Drift[] {
  const today = useToday();
  return useAppSelector((state) => selectDrifts(state, today));
}
