import { usualRange } from '@halewise/core/vitals/drift';
import { warningLimits, type Person } from '@halewise/core/vitals/judge';
import {
  fromStandardUnit,
  measuresOf,
  type Measure,
  type VitalType,
  type VitalUnit,
} from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import { summarise, thin, valueIn, type Summary } from '@halewise/core/vitals/summary';
import type { Months } from '@/src/store/logs/logs-slice';
import type { ChartPicture, Point } from '@/src/ui/chart/picture';
import { baselineReadings } from '../drift';
import { readingsSince } from '../readings-by-type';
import { startOf, timeAxis, type Period } from './period';
import { valueAxis } from './value-axis';

const MAX_RUNS = 50;
const DOTTED_UP_TO = 12;

/** One vital over a period, ready for the screen and for the report. */
export interface VitalHistory {
  type: VitalType;
  /** The latest reading's unit. Any others are converted to it. */
  unit: VitalUnit;
  readings: Reading[];
  latest: Reading;
  /** The readings that the chart has room for. */
  drawn: readonly Reading[];
  summary: Summary;
  picture: ChartPicture;
  knowsUsual: boolean;
}

export function pointOf(reading: Reading, measure: Measure, unit: VitalUnit): Point {
  return { x: Date.parse(reading.takenAt), y: valueIn(reading, measure, unit) };
}

/** The limits that the line crosses or, if it crosses none, the one that it comes nearest. */
function limitsInView(limits: number[], points: Point[]): number[] {
  const values = points.map(({ y }) => y);
  const distanceTo = (limit: number): number => Math.max(0, Math.min(...values) - limit, limit - Math.max(...values));
  return limits.filter((limit) => distanceTo(limit) === Math.min(...limits.map(distanceTo)));
}

function marksOn(
  drawn: readonly Reading[],
  measure: Measure,
  unit: VitalUnit,
  color: 'accent' | 'blue',
): NonNullable<ChartPicture['marks']> {
  const isAlert = ({ alertLevel, crossed }: Reading): boolean =>
    alertLevel !== 'none' && (crossed?.measure ?? measure) === measure;
  return drawn
    .filter((reading) => isAlert(reading) || drawn.length <= DOTTED_UP_TO)
    .map((reading) => ({ ...pointOf(reading, measure, unit), color: isAlert(reading) ? 'danger' : color }));
}

export function vitalHistory(
  months: Months<Reading>,
  type: VitalType,
  period: Period,
  person: Person,
): VitalHistory | null {
  const readings = readingsSince(months, type, startOf(period).toISOString());
  const latest = readings.at(-1);
  const summary = latest && summarise(readings, latest.unit);
  if (!latest || !summary) return null;

  const { unit } = latest;
  const inUnit = (value: number): number => fromStandardUnit(value, unit);
  const drawn = thin(readings, MAX_RUNS);
  const series = measuresOf(type).map((measure) => {
    const color = measure === 'diastolic' ? ('blue' as const) : ('accent' as const);
    const points = drawn.map((reading) => pointOf(reading, measure, unit));
    return {
      points,
      color,
      marks: marksOn(drawn, measure, unit, color),
      limits: limitsInView(warningLimits(measure, person).map(inUnit), points),
    };
  });

  const usual = usualRange(baselineReadings(months, type, period.to), measuresOf(type)[0], period.to);
  const usualBands = usual ? [{ low: inUnit(usual[0]), high: inUnit(usual[1]) }] : [];
  const limits = series.flatMap((one) => one.limits);
  const values = [...series.flatMap(({ points }) => points.map(({ y }) => y)), ...usualBands.flatMap(Object.values)];
  const { xDomain, xTicks } = timeAxis(period);

  const picture: ChartPicture = {
    xDomain,
    xTicks,
    ...valueAxis(values, limits),
    limits,
    lines: series,
    marks: series.flatMap(({ marks }) => marks),
    bands: usualBands.map((band) => ({ color: 'accent-tint', points: xDomain.map((x) => ({ x, ...band })) })),
  };
  return { type, unit, readings, latest, drawn, summary, picture, knowsUsual: usual !== null };
}
