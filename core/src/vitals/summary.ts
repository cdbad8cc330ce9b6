import { roundTo } from '../numbers/decimal';
import { mean } from '../numbers/statistics';
import {
  decimalsOf,
  fromStandardUnit,
  measuresOf,
  standardValue,
  type Measure,
  type VitalUnit,
  type VitalValues,
} from './measures';
import type { Reading } from './reading';

export interface Summary {
  lowest: VitalValues;
  average: VitalValues;
  highest: VitalValues;
}

/** One of a reading's numbers in the unit wanted. In its own unit it stays exactly as typed. */
export function valueIn(reading: VitalValues, measure: Measure, unit: VitalUnit): number {
  if (reading.unit !== unit) return fromStandardUnit(standardValue(reading, measure), unit);
  return measure === 'diastolic' ? (reading.value2 ?? NaN) : reading.value1;
}

function extremes(first: Reading, readings: readonly Reading[], measure: Measure): [lowest: Reading, highest: Reading] {
  let [lowest, highest] = [first, first];
  let [low, high] = [Infinity, -Infinity];
  for (const reading of readings) {
    const value = valueIn(reading, measure, first.unit);
    if (value < low) [lowest, low] = [reading, value];
    if (value > high) [highest, high] = [reading, value];
  }
  return [lowest, highest];
}

/** Lowest, average and highest of one vital's readings. A pressure is ranked by its upper number. */
export function summarise(readings: readonly Reading[], unit: VitalUnit): Summary | null {
  const [first] = readings;
  if (!first) return null;
  const { type } = first;
  const [main, second] = measuresOf(type);

  const valuesFrom = (valueOf: (measure: Measure) => number): VitalValues => ({
    type,
    unit,
    value1: valueOf(main),
    value2: second && valueOf(second),
  });
  const [lowest, highest] = extremes(first, readings, main);
  return {
    lowest: valuesFrom((measure) => valueIn(lowest, measure, unit)),
    average: valuesFrom((measure) =>
      roundTo(mean(readings.map((reading) => valueIn(reading, measure, unit))), decimalsOf(unit)),
    ),
    highest: valuesFrom((measure) => valueIn(highest, measure, unit)),
  };
}

/**
 * Few enough readings to draw. They are cut into runs, and each run keeps its lowest, its highest and its worst alert,
 * so no extreme is lost.
 */
export function thin(readings: readonly Reading[], maxRuns: number): readonly Reading[] {
  const runLength = Math.ceil(readings.length / maxRuns);
  if (runLength <= 2) return readings;

  const kept = new Set([readings[0], readings.at(-1)]);
  for (let start = 0; start < readings.length; start += runLength) {
    const run = readings.slice(start, start + runLength);
    const [first] = run;
    if (!first) break;
    for (const extreme of measuresOf(first.type).flatMap((measure) => extremes(first, run, measure))) kept.add(extreme);
    kept.add(
      run.find(({ alertLevel }) => alertLevel === 'critical') ?? run.find(({ alertLevel }) => alertLevel === 'warn'),
    );
  }
  return readings.filter((reading) => kept.has(reading));
}
