import type { Measure } from './measures';

export const LIMIT_NAMES = ['critLow', 'warnLow', 'warnHigh', 'critHigh'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

/** In the measure's standard unit. A low limit is crossed below it; for a high one, see `isCrossed`. */
export type Limits = Partial<Record<LimitName, number>>;

export const ADULT_LIMITS: Record<Measure, Limits> = {
  hr: { critLow: 40, warnLow: 50, warnHigh: 110, critHigh: 130 },
  spo2: { critLow: 90, warnLow: 94 },
  systolic: { critLow: 80, warnLow: 90, warnHigh: 140, critHigh: 180 },
  diastolic: { warnHigh: 90, critHigh: 120 },
  temp: { critLow: 35, warnHigh: 38, critHigh: 39.5 },
  resp: { critLow: 9, warnLow: 12, warnHigh: 21, critHigh: 25 },
  glucose: { critLow: 54, warnLow: 70, warnHigh: 250, critHigh: 300 },
};

/** WHO's antenatal care kit (2021), with the Maternal Early Warning Criteria (Mhyre et al., 2014) as warnings. */
export const MATERNAL_LIMITS: Record<Measure, Limits> = {
  hr: { warnLow: 50, warnHigh: 120 },
  spo2: { critLow: 92, warnLow: 95 },
  systolic: { warnLow: 90, warnHigh: 140, critHigh: 160 },
  diastolic: { warnHigh: 90, critHigh: 110 },
  temp: { warnHigh: 38 },
  resp: { warnLow: 10, warnHigh: 31 },
  glucose: {},
};

/** Pulse and glucose must go above a high limit. For the others, reaching it is enough. */
export function highLimitIsInclusive(measure: Measure): boolean {
  return measure !== 'hr' && measure !== 'glucose';
}

export function isLowLimit(name: LimitName): boolean {
  return name === 'critLow' || name === 'warnLow';
}

export function isCriticalLimit(name: LimitName): boolean {
  return name === 'critLow' || name === 'critHigh';
}

export function isCrossed(measure: Measure, name: LimitName, limit: number, value: number): boolean {
  if (isLowLimit(name)) return value < limit;
  return highLimitIsInclusive(measure) ? value >= limit : value > limit;
}

export function areInOrder(limits: Limits): boolean {
  const values = LIMIT_NAMES.flatMap((name) => limits[name] ?? []);
  return values.every((value, place) => value >= (values[place - 1] ?? value));
}

/** Limits with a person's own laid over them, field by field. */
export function withOverrides(defaults: Limits, own: Limits): Limits {
  return Object.fromEntries(LIMIT_NAMES.map((name) => [name, own[name] ?? defaults[name]]));
}

export function loosensCritical(before: Limits, after: Limits): boolean {
  const lowersFloor = (after.critLow ?? -Infinity) < (before.critLow ?? -Infinity);
  return lowersFloor || (after.critHigh ?? Infinity) > (before.critHigh ?? Infinity);
}
