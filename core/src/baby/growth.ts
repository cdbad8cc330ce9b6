import { roundTo } from '../numbers/decimal';
import type { Sex } from '../users/user';
import { lmsAt, valueAtZ, zScore, type Lms, type LmsRow } from './lms';
import { HEAD_FOR_AGE } from './who/head-for-age';
import { LENGTH_FOR_AGE } from './who/length-for-age';
import { WEIGHT_FOR_AGE } from './who/weight-for-age';
import { WEIGHT_FOR_LENGTH } from './who/weight-for-length';

export const LAST_SCORED_DAY = 730;

export const INDICATORS = ['weightForAge', 'lengthForAge', 'headForAge', 'weightForLength'] as const;
export type Indicator = (typeof INDICATORS)[number];

/** Z-scores, null where there is none. */
export type GrowthScores = Record<Indicator, number | null>;

export interface Measurements {
  ageDays: number;
  weightKg?: number | null;
  /** Measured lying down. */
  lengthCm?: number | null;
  headCm?: number | null;
}

/** A measurement, and the age or length that it is read against. */
export interface Plotted {
  at: number;
  value: number;
}

const TABLES: Record<Indicator, LmsRow[]> = {
  weightForAge: WEIGHT_FOR_AGE,
  lengthForAge: LENGTH_FOR_AGE,
  headForAge: HEAD_FOR_AGE,
  weightForLength: WEIGHT_FOR_LENGTH,
};

// WHO publishes standards for girls and for boys only.
function standardAt(indicator: Indicator, sex: Sex, at: number): Lms | null {
  return sex === 'other' ? null : lmsAt(TABLES[indicator], sex, at);
}

/** Null when something that the indicator needs was not measured. */
export function plot(indicator: Indicator, { ageDays, weightKg, lengthCm, headCm }: Measurements): Plotted | null {
  const values = { weightForAge: weightKg, lengthForAge: lengthCm, headForAge: headCm, weightForLength: weightKg };
  const value = values[indicator];
  const at = indicator === 'weightForLength' ? lengthCm : ageDays;
  return value && typeof at === 'number' ? { at, value } : null;
}

/** Scores on the WHO Child Growth Standards, from birth to 730 days. */
export function scoreGrowth({ sex, ...measurements }: Measurements & { sex: Sex }): GrowthScores {
  const isScoredAge = measurements.ageDays >= 0 && measurements.ageDays <= LAST_SCORED_DAY;

  function score(indicator: Indicator): number | null {
    const plotted = isScoredAge ? plot(indicator, measurements) : null;
    const standard = plotted && standardAt(indicator, sex, plotted.at);
    return standard && roundTo(zScore(standard, plotted.value), 2);
  }

  return {
    weightForAge: score('weightForAge'),
    lengthForAge: score('lengthForAge'),
    headForAge: score('headForAge'),
    weightForLength: score('weightForLength'),
  };
}

/** The line of one z-score, over as much of a range of ages or lengths as the standard covers. */
export function growthCurve(indicator: Indicator, sex: Sex, z: number, [from, to]: [number, number]): Plotted[] {
  const inside = TABLES[indicator].map(([at]) => at).filter((at) => at > from && at < to);
  return [from, ...inside, to].flatMap((at) => {
    const standard = standardAt(indicator, sex, at);
    return standard ? { at, value: valueAtZ(standard, z) } : [];
  });
}
