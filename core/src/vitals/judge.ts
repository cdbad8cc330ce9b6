import { ADULT_LIMITS_FROM_MONTHS, childLimits } from './child-limits';
import {
  ADULT_LIMITS,
  isCriticalLimit,
  isCrossed,
  isLowLimit,
  LIMIT_NAMES,
  MATERNAL_LIMITS,
  withOverrides,
  type Limits,
} from './limits';
import { measuresOf, standardValue, type Measure, type VitalValues } from './measures';
import type { AlertLevel, Reading } from './reading';

/** Whom a reading is of, on the day it was taken. */
export interface Person {
  /** Null when the birth date is not known, which counts as an adult. */
  ageMonths: number | null;
  /** Pregnant, or within 42 days of a pregnancy's end. */
  isMaternal: boolean;
  thresholds: (Limits & { type: Measure })[];
}

/** The limit that a reading crossed. */
export interface Finding {
  level: 'warn' | 'critical';
  measure: Measure;
  direction: 'low' | 'high';
  limit: number;
}

export type JudgedValues = VitalValues & { hasPreEclampsiaSigns?: boolean };

export function isChild({ ageMonths }: Pick<Person, 'ageMonths'>): boolean {
  return ageMonths !== null && ageMonths < ADULT_LIMITS_FROM_MONTHS;
}

export function defaultLimits(measure: Measure, person: Pick<Person, 'ageMonths'>): Limits {
  return (isChild(person) ? childLimits(person.ageMonths ?? 0) : ADULT_LIMITS)[measure];
}

/** The defaults for the person's age, with their own thresholds laid over them field by field. */
export function ownLimits(measure: Measure, person: Person): Limits {
  const defaults = defaultLimits(measure, person);
  const own = person.thresholds.find(({ type }) => type === measure);
  return own ? withOverrides(defaults, own) : defaults;
}

function crossings(measure: Measure, value: number, limits: Limits): Finding[] {
  const found: Finding[] = [];
  for (const name of LIMIT_NAMES) {
    const limit = limits[name];
    if (limit === undefined || !isCrossed(measure, name, limit, value)) continue;
    const level = isCriticalLimit(name) ? 'critical' : 'warn';
    found.push({ level, measure, direction: isLowLimit(name) ? 'low' : 'high', limit });
  }
  return found;
}

function maternalCrossings(measure: Measure, value: number, values: JudgedValues): Finding[] {
  const hasSigns = values.type === 'bp' && values.hasPreEclampsiaSigns;
  return crossings(measure, value, MATERNAL_LIMITS[measure]).map((finding) =>
    hasSigns && finding.direction === 'high' ? { ...finding, level: 'critical' } : finding,
  );
}

/** The worst limit crossed, or null in range. Maternal limits stand beside the person's own, so they only raise. */
export function judgeReading(values: JudgedValues, person: Person): Finding | null {
  const findings: Finding[] = [];
  for (const measure of measuresOf(values.type)) {
    const value = standardValue(values, measure);
    if (person.isMaternal) findings.push(...maternalCrossings(measure, value, values));
    findings.push(...crossings(measure, value, ownLimits(measure, person)));
  }
  return findings.find(({ level }) => level === 'critical') ?? findings[0] ?? null;
}

export function levelOf(values: JudgedValues, person: Person): AlertLevel {
  return judgeReading(values, person)?.level ?? 'none';
}

/** The fields that record a judgement on the reading itself. */
export function verdictOn(values: JudgedValues, person: Person): Pick<Reading, 'alertLevel' | 'crossed'> {
  const finding = judgeReading(values, person);
  if (!finding) return { alertLevel: 'none', crossed: undefined };
  const { level, ...crossed } = finding;
  return { alertLevel: level, crossed };
}

/** The values at which this person is first warned, low then high. */
export function warningLimits(measure: Measure, person: Person): number[] {
  const applying = [ownLimits(measure, person), person.isMaternal ? MATERNAL_LIMITS[measure] : {}];
  const low = Math.max(...applying.map(({ warnLow }) => warnLow ?? -Infinity));
  const high = Math.min(...applying.map(({ warnHigh }) => warnHigh ?? Infinity));
  return [low, high].filter(Number.isFinite);
}

export function isRaisedForPregnancy(values: VitalValues): boolean {
  const findings = measuresOf(values.type).flatMap((measure) =>
    maternalCrossings(measure, standardValue(values, measure), values),
  );
  return values.type === 'bp' && findings.some(({ direction }) => direction === 'high');
}
