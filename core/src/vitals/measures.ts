import { z } from 'zod';
import { roundTo } from '../numbers/decimal';

export const vitalType = z.enum(['bp', 'hr', 'spo2', 'temp', 'glucose', 'resp']);
export type VitalType = z.infer<typeof vitalType>;

export const vitalUnit = z.enum(['bpm', 'mmHg', '%', '°C', '°F', 'mg/dL', 'mmol/L', '/min']);
export type VitalUnit = z.infer<typeof vitalUnit>;

/** One number with limits of its own. A pressure holds two; every other vital is one. */
export const measure = z.enum(['systolic', 'diastolic', 'hr', 'spo2', 'temp', 'glucose', 'resp']);
export type Measure = z.infer<typeof measure>;

/** The units of each vital. Limits and scores use the first, the standard one. */
export const UNITS: Record<VitalType, [VitalUnit, ...VitalUnit[]]> = {
  bp: ['mmHg'],
  hr: ['bpm'],
  spo2: ['%'],
  temp: ['°C', '°F'],
  glucose: ['mg/dL', 'mmol/L'],
  resp: ['/min'],
};

export interface VitalValues {
  type: VitalType;
  value1: number;
  value2?: number | null;
  unit: VitalUnit;
}

const MG_DL_PER_MMOL_L = 18;

/** Rounded as the limits are, because 103.1 °F is 39.4999… °C and must still meet the limit of 39.5. */
export function toStandardUnit(value: number, unit: VitalUnit): number {
  if (unit === '°F') return roundTo((value - 32) / 1.8, 1);
  if (unit === 'mmol/L') return Math.round(value * MG_DL_PER_MMOL_L);
  return roundTo(value, decimalsOf(unit));
}

export function fromStandardUnit(value: number, unit: VitalUnit): number {
  if (unit === '°F') return roundTo(value * 1.8 + 32, 1);
  if (unit === 'mmol/L') return roundTo(value / MG_DL_PER_MMOL_L, 1);
  return roundTo(value, decimalsOf(unit));
}

export function decimalsOf(unit: VitalUnit): number {
  return unit === '°C' || unit === '°F' || unit === 'mmol/L' ? 1 : 0;
}

export function measuresOf(type: VitalType): [Measure, ...Measure[]] {
  return type === 'bp' ? ['systolic', 'diastolic'] : [type];
}

export function typeOfMeasure(of: Measure): VitalType {
  return of === 'systolic' || of === 'diastolic' ? 'bp' : of;
}

/** One of a reading's numbers, in the standard unit. */
export function standardValue(values: VitalValues, of: Measure): number {
  return toStandardUnit(of === 'diastolic' ? (values.value2 ?? NaN) : values.value1, values.unit);
}
