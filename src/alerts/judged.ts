import { localDate } from '@halewise/core/time/calendar';
import { isBackdated } from '@halewise/core/vitals/alerts';
import { verdictOn } from '@halewise/core/vitals/judge';
import type { Reading } from '@halewise/core/vitals/reading';
import type { Draft } from '@/src/store/logs/log-writer';
import type { AppState } from '@/src/store/store';
import { selectPersonOn } from './person';

/** A reading as the person gives it, before it is judged. */
export type EnteredReading = Omit<Draft<Reading>, 'alertLevel' | 'crossed' | 'isBackdated' | 'acknowledgedAt'>;

const JUDGED_FIELDS = ['value1', 'value2', 'unit', 'takenAt', 'hasPreEclampsiaSigns'] as const;

/** Gives a reading its level. An edit that leaves its numbers and time alone keeps the level it had. */
export function judged(state: AppState, now: Date, entered: EnteredReading, before?: Reading): Draft<Reading> {
  if (before && JUDGED_FIELDS.every((field) => (before[field] ?? null) === (entered[field] ?? null))) {
    return { ...before, ...entered };
  }
  const person = selectPersonOn(state, localDate(new Date(entered.takenAt)));
  return {
    ...entered,
    ...verdictOn(entered, person),
    isBackdated: isBackdated(entered.takenAt, now) || undefined,
    acknowledgedAt: undefined,
  };
}
