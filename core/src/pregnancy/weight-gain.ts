import { z } from 'zod';
import { calendarDate, id } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { roundTo } from '../numbers/decimal';
import { interpolate } from '../numbers/interpolate';
import { futureDateErrors } from '../time/anywhere';
import { motherWeightKg, underPregnancy, type Pregnancy } from './pregnancy';

export const weighIn = z.object({ ...entryFields, pregnancyId: id, date: calendarDate, weightKg: motherWeightKg });
export type WeighIn = z.infer<typeof weighIn>;

/** Weights taken between visits. */
export const weighInLog = defineLog<WeighIn>({
  kind: 'weighIn',
  path: '/weigh-ins',
  entry: weighIn,
  dateOf: ({ date }) => date,
  parent: underPregnancy,
  errorsAt: ({ date }, madeAt) => futureDateErrors({ date }, madeAt),
});

type StartingPoint = Pick<Pregnancy, 'heightCm' | 'startWeightKg' | 'expectedBabies'>;
export type GainKg = [low: number, high: number];
export type GainStanding = 'early' | 'below' | 'within' | 'above';

export const STEADY_GAIN_FROM_WEEK = 13;
export const FULL_GAIN_WEEK = 40;

// Institute of Medicine, Weight Gain During Pregnancy (2009).
const FIRST_TRIMESTER: GainKg = [0.5, 2];
const TOTALS: { fromBmi: number; single: GainKg; twins?: GainKg }[] = [
  { fromBmi: 0, single: [12.5, 18] },
  { fromBmi: 18.5, single: [11.5, 16], twins: [17, 25] },
  { fromBmi: 25, single: [7, 11.5], twins: [14, 23] },
  { fromBmi: 30, single: [5, 9], twins: [11, 19] },
];

export function startingBmi({ heightCm, startWeightKg }: StartingPoint): number | null {
  return heightCm && startWeightKg ? roundTo(startWeightKg / (heightCm / 100) ** 2, 1) : null;
}

/** Null where none is published: for twins below a BMI of 18.5, and for three babies or more. */
export function advisedTotalGain({ expectedBabies = 1, ...start }: StartingPoint): GainKg | null {
  const bmi = startingBmi(start);
  const totals = TOTALS.findLast(({ fromBmi }) => bmi !== null && bmi >= fromBmi);
  if (!totals || expectedBabies > 2) return null;
  return expectedBabies === 1 ? totals.single : (totals.twins ?? null);
}

/** Straight lines from nothing, through the first trimester's gain, to the total. */
export function advisedGainAt(total: GainKg, week: number): GainKg {
  const laterShare = Math.min(1, (week - STEADY_GAIN_FROM_WEEK) / (FULL_GAIN_WEEK - STEADY_GAIN_FROM_WEEK));
  const edge = (side: 0 | 1): number =>
    week <= STEADY_GAIN_FROM_WEEK
      ? interpolate(0, FIRST_TRIMESTER[side], week / STEADY_GAIN_FROM_WEEK)
      : interpolate(FIRST_TRIMESTER[side], total[side], laterShare);
  return [roundTo(edge(0), 1), roundTo(edge(1), 1)];
}

/** The first trimester's band is narrower than a day's swing in weight, so it gets no verdict. */
export function gainStanding(total: GainKg, week: number, gainKg: number): GainStanding {
  if (week < STEADY_GAIN_FROM_WEEK) return 'early';
  const [low, high] = advisedGainAt(total, week);
  const gain = roundTo(gainKg, 1);
  if (gain < low) return 'below';
  return gain > high ? 'above' : 'within';
}
