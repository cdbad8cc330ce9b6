import { z } from 'zod';
import { id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { HOUR_MS } from '../time/durations';
import { underPregnancy } from './pregnancy';

export const MOVEMENTS_TO_COUNT = 10;
export const COUNT_WITHIN_MS = 2 * HOUR_MS;
export const COUNTING_FROM_WEEK = 28;
const FELT_BY_WEEK = 24;
const CALL_STANDS_MS = 12 * HOUR_MS;

export const movementCount = z
  .object({
    ...entryFields,
    pregnancyId: id,
    startedAt: instant,
    endedAt: instant,
    movements: z.number().int().min(0).max(MOVEMENTS_TO_COUNT),
    /** Her own sense that the movements are fewer, weaker or different. */
    feelsChanged: z.boolean(),
  })
  .refine(({ startedAt, endedAt }) => startedAt <= endedAt, 'A count cannot end before it starts.');
export type MovementCount = z.infer<typeof movementCount>;
export type Counted = Pick<MovementCount, 'startedAt' | 'endedAt' | 'movements' | 'feelsChanged'>;

export const movementLog = defineLog<MovementCount>({
  kind: 'movementCount',
  path: '/movement-counts',
  entry: movementCount,
  dateOf: ({ startedAt }) => startedAt,
  parent: underPregnancy,
});

/** None of these means "all is well": no count is normal for every baby. */
export type MovementOutcome = 'changed' | 'tooFew' | 'counted' | 'unfinished';

export function countDurationMs({ startedAt, endedAt }: Counted): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

export function movementOutcome(count: Counted, week: number): MovementOutcome {
  if (count.feelsChanged) return 'changed';
  const isExpected = week >= COUNTING_FROM_WEEK || (week >= FELT_BY_WEEK && count.movements === 0);
  if (isExpected && countDurationMs(count) >= COUNT_WITHIN_MS) return 'tooFew';
  return count.movements >= MOVEMENTS_TO_COUNT ? 'counted' : 'unfinished';
}

/** Why she should call now, if she should. A good count never takes back a worry from earlier that day. */
export function reasonToCall(counts: readonly Counted[], week: number, now: Date): 'changed' | 'tooFew' | undefined {
  return counts
    .filter(({ endedAt }) => now.getTime() - Date.parse(endedAt) < CALL_STANDS_MS)
    .map((count) => movementOutcome(count, week))
    .findLast((outcome) => outcome === 'changed' || outcome === 'tooFew');
}
