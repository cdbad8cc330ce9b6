import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { measuredErrors, temperatureUnit } from '../pregnancy/check-up';
import { futureTimeErrors } from '../time/anywhere';
import { localDate, wholeMonthsBetween } from '../time/calendar';
import { DAY_MS } from '../time/durations';
import { judgeReading, type Finding } from '../vitals/judge';
import { correctedFrom, type BirthDates } from './age';
import { underBaby } from './baby';

const YOUNG_INFANT_MONTHS = 3;
const ALERT_STANDS_MS = DAY_MS;

const babyTemperature = z
  .object({
    ...entryFields,
    babyId: id,
    temperature: z.number(),
    temperatureUnit,
    takenAt: instant,
    isAcknowledged: z.boolean().optional(),
  })
  .check(fieldRule(measuredErrors));
export type BabyTemperature = z.infer<typeof babyTemperature>;

export const temperatureLog = defineLog<BabyTemperature>({
  kind: 'babyTemperature',
  path: '/baby-temperatures',
  entry: babyTemperature,
  dateOf: ({ takenAt }) => takenAt,
  parent: underBaby,
  errorsAt: futureTimeErrors,
});

export interface TemperatureFinding extends Finding {
  /** Under three months, when any fever is an emergency. */
  isYoungInfant: boolean;
}

/** By the baby's age on the day. A preterm baby keeps the stricter limits until three months corrected. */
export function judgeTemperature(baby: BirthDates, reading: BabyTemperature): TemperatureFinding | null {
  const date = localDate(new Date(reading.takenAt));
  const ageMonths = Math.max(0, wholeMonthsBetween(correctedFrom(baby, date) ?? baby.birthDate, date));
  const values = { type: 'temp', value1: reading.temperature, unit: reading.temperatureUnit } as const;
  const finding = judgeReading(values, { ageMonths, isMaternal: false, thresholds: [] });
  return finding && { ...finding, isYoungInfant: ageMonths < YOUNG_INFANT_MONTHS };
}

/**
 * The alert that stands among the last day's readings, which are oldest first. As with a person's own vitals, a later
 * reading in range ends a warning, but a critical alert must be acknowledged: a fever that falls still needs a doctor.
 */
export function openTemperatureAlert(
  baby: BirthDates,
  readings: readonly BabyTemperature[],
  now: Date,
): { reading: BabyTemperature; finding: TemperatureFinding } | null {
  const recent = readings.filter(({ takenAt }) => now.getTime() - Date.parse(takenAt) < ALERT_STANDS_MS);
  const lastCritical = recent.findLast((reading) => judgeTemperature(baby, reading)?.level === 'critical');
  const reading = [lastCritical, recent.at(-1)].find((one) => one && !one.isAcknowledged);
  const finding = reading && judgeTemperature(baby, reading);
  return finding ? { reading, finding } : null;
}
