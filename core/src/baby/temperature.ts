import { z } from 'zod';
import { fieldRule } from '../contracts/field-rule';
import { id, instant } from '../contracts/fields';
import { defineLog, entryFields } from '../logs/log';
import { measuredErrors, temperatureUnit } from '../pregnancy/check-up';
import { localDate, wholeMonthsBetween } from '../time/calendar';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { judgeReading, type Finding } from '../vitals/judge';
import { correctedFrom, type BirthDates } from './age';
import { underBaby } from './baby';

const YOUNG_INFANT_MONTHS = 3;
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;
const ALERT_STANDS_MS = DAY_MS;

export const babyTemperature = z
  .object({ ...entryFields, babyId: id, temperature: z.number(), temperatureUnit, takenAt: instant })
  .check(fieldRule(measuredErrors));
export type BabyTemperature = z.infer<typeof babyTemperature>;

export const temperatureLog = defineLog<BabyTemperature>({
  kind: 'babyTemperature',
  path: '/baby-temperatures',
  entry: babyTemperature,
  dateOf: ({ takenAt }) => takenAt,
  parent: underBaby,
  errorsAt: ({ takenAt }, madeAt) =>
    Date.parse(takenAt) > madeAt.getTime() + CLOCK_TOLERANCE_MS ? { takenAt: 'That time is still to come.' } : null,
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

/** The last of `readings`, while it is recent enough to say how the baby is now. */
export function currentTemperature(readings: readonly BabyTemperature[], now: Date): BabyTemperature | undefined {
  return readings.findLast(({ takenAt }) => now.getTime() - Date.parse(takenAt) < ALERT_STANDS_MS);
}
