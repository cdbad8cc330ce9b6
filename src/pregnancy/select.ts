import { birthOfCheck, birthsOf } from '@halewise/core/pregnancy/births';
import { withCurrentReadings } from '@halewise/core/pregnancy/check-up';
import { movementLog, type MovementCount } from '@halewise/core/pregnancy/movements';
import { postnatalLog, type PostnatalCheck } from '@halewise/core/pregnancy/postnatal-check';
import { activePregnancy, type Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import { questionLog, visitLog, type AntenatalVisit, type VisitQuestion } from '@halewise/core/pregnancy/visit';
import { weighInLog, type WeighIn } from '@halewise/core/pregnancy/weight-gain';
import { vitalLog } from '@halewise/core/vitals/reading';
import { createSelector } from '@reduxjs/toolkit';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { useAppSelector } from '@/src/store/hooks';
import { allEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { findReading } from './check-ups/find-reading';

/** Each list is oldest first. */
export interface PregnancyRecords {
  visits: AntenatalVisit[];
  questions: VisitQuestion[];
  weighIns: WeighIn[];
  movementCounts: MovementCount[];
}

export function selectActivePregnancy(state: AppState): Pregnancy | undefined {
  return activePregnancy(selectBirthRecords(state).pregnancies);
}

export const selectBirths = createSelector(selectBirthRecords, birthsOf);

export const selectPregnancyRecords = createSelector(
  (state: AppState) => selectMonths(state, visitLog),
  (state: AppState) => selectMonths(state, questionLog),
  (state: AppState) => selectMonths(state, weighInLog),
  (state: AppState) => selectMonths(state, movementLog),
  (state: AppState) => selectMonths(state, vitalLog),
  (_state: AppState, pregnancyId: string) => pregnancyId,
  (visits, questions, weighIns, movementCounts, vitals, pregnancyId): PregnancyRecords => {
    const isOwn = (entry: { pregnancyId: string }): boolean => entry.pregnancyId === pregnancyId;
    return {
      visits: allEntries(visits)
        .filter(isOwn)
        .map((visit) => withCurrentReadings(visit, (id) => findReading(vitals, id))),
      questions: allEntries(questions).filter(isOwn),
      weighIns: allEntries(weighIns).filter(isOwn),
      movementCounts: allEntries(movementCounts).filter(isOwn),
    };
  },
);

/** The postnatal checks after one birth, oldest first. */
export const selectChecks = createSelector(
  (state: AppState) => selectBirths(state),
  (state: AppState) => selectMonths(state, postnatalLog),
  (state: AppState) => selectMonths(state, vitalLog),
  (_state: AppState, birthId: string) => birthId,
  (births, checks, vitals, birthId): PostnatalCheck[] =>
    allEntries(checks)
      .filter((check) => birthOfCheck(births, check)?.id === birthId)
      .map((check) => withCurrentReadings(check, (id) => findReading(vitals, id))),
);

export function usePregnancyRecords(pregnancyId: string): PregnancyRecords {
  return useAppSelector((state) => selectPregnancyRecords(state, pregnancyId));
}

export function useChecks(birthId: string): PostnatalCheck[] {
  return useAppSelector((state) => selectChecks(state, birthId));
}
