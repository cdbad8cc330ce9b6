import { babyLog } from '@halewise/core/baby/baby';
import {
  isMaternalOn,
  maternalPeriods,
  maternityStatus,
  type BirthRecords,
  type MaternityRecords,
} from '@halewise/core/pregnancy/maternity';
import { feedingLog, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { createSelector } from '@reduxjs/toolkit';
import { allEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';

export const selectBirthRecords = createSelector(
  (state: AppState) => selectMonths(state, pregnancyLog),
  (state: AppState) => selectMonths(state, babyLog),
  (pregnancies, babies): BirthRecords => ({ pregnancies: allEntries(pregnancies), babies: allEntries(babies) }),
);

export const selectMaternityRecords = createSelector(
  selectBirthRecords,
  (state: AppState) => selectMonths(state, postnatalLog),
  (state: AppState) => selectMonths(state, feedingLog),
  (births, checks, changes): MaternityRecords => ({
    ...births,
    feedings: [...allEntries(checks), ...allEntries(changes)],
  }),
);

const selectMaternalPeriods = createSelector(selectBirthRecords, maternalPeriods);

/** Whether the maternal limits apply to the signed-in person on a date. */
export function selectIsMaternalOn(state: AppState, date: CalendarDate): boolean {
  return isMaternalOn(selectMaternalPeriods(state), date);
}

/** Whether she is pregnant, has lately given birth, or is breastfeeding. */
export const selectMaternityStatus = createSelector(
  (state: AppState) => selectMaternityRecords(state),
  (_state: AppState, today: CalendarDate) => today,
  maternityStatus,
);
