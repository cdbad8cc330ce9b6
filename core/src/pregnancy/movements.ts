import { z } from 'zod';
import { id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { localDate, type CalendarDate } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { gestationalAge } from './gestation';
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

export type MovementWorry = 'changed' | 'tooFew';

export function countMinutes({ startedAt, endedAt }: Counted): number {
  return Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS);
}

/** Null never means "all is well": no count is normal for every baby. */
export function worryIn(count: Counted, dueDate: CalendarDate): MovementWorry | null {
  if (count.feelsChanged) return 'changed';
  const { weeks } = gestationalAge(dueDate, localDate(new Date(count.startedAt)));
  const isExpected = weeks >= COUNTING_FROM_WEEK || (weeks >= FELT_BY_WEEK && count.movements === 0);
  return isExpected && countMinutes(count) * MINUTE_MS >= COUNT_WITHIN_MS ? 'tooFew' : null;
}

/** Why she should call now, if she should. A good count never takes back a worry from earlier that day. */
export function reasonToCall(counts: readonly Counted[], dueDate: CalendarDate, now: Date): MovementWorry | undefined {
  return counts
    .filter(({ endedAt }) => now.getTime() - Date.parse(endedAt) < CALL_STANDS_MS)
    .flatMap((count) => worryIn(count, dueDate) ?? [])
    .at(-1);
}
