import { roundTo } from '../numbers/decimal';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { INDICATORS, plot, type GrowthScores, type Indicator } from './growth';
import type { GrowthPoint } from './growth-history';
import { linesFallenThrough } from './percentile';

const MAX_NEWBORN_LOSS_PERCENT = 10;
const REGAINED_BY_DAY = 14;
const LINES_IN_A_FALL = 2;
const FALL_WITHIN_DAYS = 183;
const SEVERE_BEYOND_Z = 3;

type Range = [low: number, high: number];

// Plausible scores are those of WHO's anthro software; usual ones are from WHO's Pocket Book (2022).
const Z_RANGES: Record<Indicator, { plausible: Range; usual: Range }> = {
  weightForAge: { plausible: [-6, 5], usual: [-2, Infinity] },
  lengthForAge: { plausible: [-6, 6], usual: [-2, Infinity] },
  headForAge: { plausible: [-5, 5], usual: [-2, 2] },
  weightForLength: { plausible: [-5, 5], usual: [-2, 2] },
};

export type ScoreStanding = 'usual' | 'low' | 'high' | 'implausible';

export type GrowthNotice =
  | { kind: 'newbornLoss'; percent: number }
  | { kind: 'notRegained' }
  | { kind: 'implausible' | 'falling'; indicator: Indicator }
  | { kind: 'low' | 'high'; indicator: Indicator; isSevere: boolean };

export function scoreStanding(indicator: Indicator, z: number): ScoreStanding {
  const { plausible, usual } = Z_RANGES[indicator];
  if (z < plausible[0] || z > plausible[1]) return 'implausible';
  if (z < usual[0]) return 'low';
  return z > usual[1] ? 'high' : 'usual';
}

/** The first score so far out that the measurement behind it should be taken again. */
export function implausibleIndicator(scores: GrowthScores): Indicator | undefined {
  return INDICATORS.find((indicator) => scoreStanding(indicator, scores[indicator] ?? 0) === 'implausible');
}

function newbornNotice(birthDate: CalendarDate, history: GrowthPoint[]): GrowthNotice | null {
  const [first, latest] = [history[0], history.at(-1)];
  if (first?.date !== birthDate || !latest || latest.weightKg >= first.weightKg) return null;
  const percent = roundTo(100 * (1 - latest.weightKg / first.weightKg), 1);
  if (percent > MAX_NEWBORN_LOSS_PERCENT) return { kind: 'newbornLoss', percent };
  return daysBetween(birthDate, latest.date) >= REGAINED_BY_DAY ? { kind: 'notRegained' } : null;
}

/** Against the measurement before, and any other in the last six months. A newborn's early dip is not a fall. */
function hasFallen(indicator: Indicator, earlier: GrowthPoint[], latest: GrowthPoint, z: number): boolean {
  if (latest.ageDays < REGAINED_BY_DAY) return false;
  return earlier
    .filter((point) => point === earlier.at(-1) || daysBetween(point.date, latest.date) <= FALL_WITHIN_DAYS)
    .flatMap(({ scores }) => scores[indicator] ?? [])
    .filter((before) => scoreStanding(indicator, before) !== 'implausible')
    .some((before) => linesFallenThrough(before, z) >= LINES_IN_A_FALL);
}

function scoreNotice(indicator: Indicator, history: GrowthPoint[]): GrowthNotice | null {
  const measured = history.filter((point) => plot(indicator, point));
  const latest = measured.at(-1);
  const z = latest?.scores[indicator] ?? null;
  if (!latest || z === null) return null;

  const standing = scoreStanding(indicator, z);
  if (standing === 'implausible') return { kind: standing, indicator };
  if (standing !== 'usual') return { kind: standing, indicator, isSevere: Math.abs(z) > SEVERE_BEYOND_Z };
  return hasFallen(indicator, measured.slice(0, -1), latest, z) ? { kind: 'falling', indicator } : null;
}

/** What the latest measurements call for. */
export function growthNotices(birthDate: CalendarDate, history: GrowthPoint[]): GrowthNotice[] {
  const byScore = INDICATORS.map((indicator) => scoreNotice(indicator, history));
  return [newbornNotice(birthDate, history), ...byScore].filter((notice) => notice !== null);
}
