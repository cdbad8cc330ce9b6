import { vitalType } from '@halewise/core/vitals/measures';
import { vitalLog } from '@halewise/core/vitals/reading';
import { z } from 'zod';
import { defineLocalValue, selectLocalValue } from '@/src/store/local-values';
import { selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { latestReading } from '../readings-by-type';

const recheck = z.object({ type: vitalType, readingId: z.string(), dueAt: z.string() });
type Recheck = z.infer<typeof recheck>;

/** The "measure again" timers that the person has started, one for each vital at most. */
export const rechecks = defineLocalValue('rechecks', z.array(recheck), []);

/** A timer ends by itself once its reading is no longer the latest. */
export function selectRunningRechecks(state: AppState): Recheck[] {
  const months = selectMonths(state, vitalLog);
  return selectLocalValue(state, rechecks).filter(
    ({ type, readingId }) => latestReading(months, type)?.id === readingId,
  );
}
