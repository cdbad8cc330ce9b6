import { POSTNATAL_DAYS, type MaternityStatus } from '../pregnancy/maternity';
import { DAY_MS } from '../time/durations';
import type { HealthProfile } from '../users/health-profile';
import { directionOf } from '../vitals/alerts';
import type { VitalType } from '../vitals/measures';
import type { Reading } from '../vitals/reading';
import { MATERNAL } from './flags/mother-and-baby';
import { idsIn, type Finding } from './symptom';

const LATE_PREGNANCY_WEEKS = 20;
const DAYS_IN_YEAR = 365;

export const READING_SIGNS: Record<VitalType, { low?: string; high?: string }> = {
  bp: { low: 'low_pressure_reading', high: 'high_pressure_reading' },
  hr: { low: 'slow_heartbeat', high: 'fast_heartbeat' },
  spo2: { low: 'low_oxygen' },
  temp: { low: 'low_temperature', high: 'fever' },
  glucose: { low: 'low_sugar', high: 'high_sugar' },
  resp: { low: 'slow_breathing', high: 'fast_breathing' },
};

export interface PersonalFinding extends Finding {
  /** The entry behind it, such as "38.4 °C". */
  detail?: string;
}

export interface PersonalRecords {
  maternity: MaternityStatus;
  /** Oldest first. Those before `readingsCountFrom` need not be read. */
  readings: readonly Reading[];
  profiles: readonly HealthProfile[];
}

export function readingsCountFrom(now: Date): string {
  return new Date(now.getTime() - DAY_MS).toISOString();
}

function maternalFindings({ weeksPregnant, daysSincePregnancy }: MaternityStatus): PersonalFinding[] {
  if (weeksPregnant !== null) {
    const id = weeksPregnant < LATE_PREGNANCY_WEEKS ? 'early_pregnancy' : 'late_pregnancy';
    return [{ id, implies: ['pregnant'], detail: `Week ${weeksPregnant}` }];
  }
  if (daysSincePregnancy === null || daysSincePregnancy > DAYS_IN_YEAR) return [];
  if (daysSincePregnancy > POSTNATAL_DAYS) return [{ id: 'pregnant_in_last_year', implies: [] }];
  return [{ id: 'recent_birth', implies: ['pregnant_in_last_year'] }];
}

export function isMaternal(findings: readonly Finding[]): boolean {
  const ids = idsIn(findings);
  return MATERNAL.some((id) => ids.has(id));
}

/** Each vital's latest reading, if it is out of range. One in range rules nothing out, as things may have changed since. */
function readingFindings(readings: readonly Reading[]): PersonalFinding[] {
  const latest = new Map(readings.map((reading) => [reading.type, reading]));
  return [...latest.values()].flatMap((reading) => {
    const { type, alertLevel, value1, value2, unit } = reading;
    const id = alertLevel !== 'none' && READING_SIGNS[type][directionOf(reading)];
    if (!id) return [];
    return {
      id,
      implies: id === 'fast_heartbeat' ? ['palpitations'] : [],
      detail: `${value2 ? `${value1}/${value2}` : value1} ${unit}`,
      isCriticalReading: alertLevel === 'critical',
    };
  });
}

/** What an account knows about its owner that bears on a check. */
export function personalFindings({ maternity, readings, profiles }: PersonalRecords, now: Date): PersonalFinding[] {
  const recent = readings.filter(({ takenAt }) => Math.abs(now.getTime() - Date.parse(takenAt)) <= DAY_MS);
  const longTerm = profiles.flatMap(({ conditions }) => conditions).map((id) => ({ id, implies: [] }));
  return [...maternalFindings(maternity), ...readingFindings(recent), ...longTerm];
}
