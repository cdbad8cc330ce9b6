import { localDate } from '@halewise/core/time/calendar';
import { isBackdated } from '@halewise/core/vitals/alerts';
import { verdictOn } from '@halewise/core/vitals/judge';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Draft } from '@/src/store/logs/log-writer';
import type { AppState } from '@/src/store/store';
import { selectPersonOn } from './person';

/** A reading as the person gives it, before it is judged. */
export type EnteredReading = Omit<Draft<Reading>, 'alertLevel' | 'crossed' | 'isBackdated' | 'acknowledgedAt'>;

/** Gives a reading its level, by the limits that applied to the person on the day it was taken. */
export function judged(state: AppState, now: Date, entered: EnteredReading): Draft<Reading> {
  const person = selectPersonOn(state, localDate(new Date(entered.takenAt)));
  return {
    ...entered,
    ...verdictOn(entered, person),
    isBackdated: isBackdated(entered.takenAt, now) || undefined,
    acknowledgedAt: undefined,
  };
}
