import { wholeMonthsBetween, type CalendarDate } from '@halewise/core/time/calendar';
import type { Person } from '@halewise/core/vitals/judge';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import { createSelector } from '@reduxjs/toolkit';
import { allEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { selectIsMaternalOn } from './maternal';

function selectAgeMonths({ session }: AppState, date: CalendarDate): number | null {
  const birthDate = session.user?.birthDate;
  return birthDate ? wholeMonthsBetween(birthDate, date) : null;
}

/** The signed-in person as the limits see them on a date. */
export const selectPersonOn = createSelector(
  selectAgeMonths,
  selectIsMaternalOn,
  (state: AppState) => selectMonths(state, thresholdLog),
  (ageMonths, isMaternal, thresholds): Person => ({ ageMonths, isMaternal, thresholds: allEntries(thresholds) }),
);
