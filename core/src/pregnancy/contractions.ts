import { z } from 'zod';
import { instant } from '../contracts/fields';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { PRETERM_BEFORE_DAYS } from './gestation';

// Kingston NHS maternity, Labour Has Started.
const CALL_AT_GAP_MS = 5 * MINUTE_MS;
const TOO_LONG_MS = 2 * MINUTE_MS;
const TOO_MANY = { count: 6, withinMs: 10 * MINUTE_MS };

const CONTRACTIONS_IN_A_PATTERN = 3;

/** `endedAt` is null while it lasts. */
export const contraction = z.object({ startedAt: instant, endedAt: instant.nullable() });
export type Contraction = z.infer<typeof contraction>;

export type LabourAdvice = 'preterm' | 'tooLong' | 'tooMany' | 'fiveMinutesApart';

export function lengthMs({ startedAt, endedAt }: Contraction, now: Date): number {
  return (endedAt ? Date.parse(endedAt) : now.getTime()) - Date.parse(startedAt);
}

/** From the start of one to the start of another. */
export function gapMs(earlier: Contraction, later: Contraction): number {
  return Date.parse(later.startedAt) - Date.parse(earlier.startedAt);
}

export function inLastHour(contractions: readonly Contraction[], now: Date): Contraction[] {
  return contractions.filter(({ endedAt }) => !endedAt || now.getTime() - Date.parse(endedAt) <= HOUR_MS);
}

/** The mean gap between the last three, or null with fewer. */
export function recentGapMs(contractions: readonly Contraction[]): number | null {
  const [first, last] = [contractions.at(-CONTRACTIONS_IN_A_PATTERN), contractions.at(-1)];
  return first && last ? gapMs(first, last) / (CONTRACTIONS_IN_A_PATTERN - 1) : null;
}

function areTooMany(contractions: readonly Contraction[]): boolean {
  return contractions.some((first, place) => {
    const last = contractions[place + TOO_MANY.count - 1];
    return last && gapMs(first, last) <= TOO_MANY.withinMs;
  });
}

/** Why the last hour's contractions, oldest first, mean calling now. Null while they do not. */
export function labourAdvice(all: readonly Contraction[], gestationDays: number, now: Date): LabourAdvice | null {
  const recent = inLastHour(all, now);
  if (recent.length === 0) return null;
  if (gestationDays < PRETERM_BEFORE_DAYS) return 'preterm';
  if (recent.some((one) => lengthMs(one, now) > TOO_LONG_MS)) return 'tooLong';
  if (areTooMany(recent)) return 'tooMany';
  // To the nearest minute, since nobody in labour taps to the second.
  const gap = Math.round((recentGapMs(recent) ?? Infinity) / MINUTE_MS) * MINUTE_MS;
  return gap <= CALL_AT_GAP_MS ? 'fiveMinutesApart' : null;
}
