import { mean, standardDeviation } from '../numbers/statistics';
import { addDays, daysBetween, localDate, type CalendarDate } from '../time/calendar';
import { measuresOf, standardValue, type Measure, type VitalType, type VitalValues } from './measures';
import type { Reading } from './reading';

const BASELINE_DAYS = 28;
export const MIN_BASELINE_DAYS = 10;
const RECENT_DAYS = 7;
const MIN_RECENT_DAYS = 3;
const STALE_AFTER_DAYS = 3;

/** How far back the readings given to these functions must reach. */
export const DRIFT_WINDOW_DAYS = BASELINE_DAYS + RECENT_DAYS + STALE_AFTER_DAYS;

// In standard deviations: Westgard's control rules for one day and for two running, and our own for a slow change.
const ONE_DAY_LIMIT = 3;
const TWO_DAY_LIMIT = 2;
const WEEK_LIMIT = 1.5;

// Without a floor, a very steady person would be told of changes too small to matter.
const LEAST_DEVIATION: Record<Measure, number> = {
  systolic: 5,
  diastolic: 5,
  hr: 5,
  spo2: 1,
  temp: 0.3,
  glucose: 10,
  resp: 1.5,
};

type TimedValues = VitalValues & Pick<Reading, 'takenAt' | 'meal'>;

interface DailyMean {
  date: CalendarDate;
  value: number;
}

interface Baseline {
  mean: number;
  deviation: number;
}

export interface Drift {
  type: VitalType;
  direction: 'up' | 'down';
  /** How long the readings have been outside the usual range without a break. */
  days: number;
}

function dailyMeans(readings: readonly TimedValues[], measure: Measure): DailyMean[] {
  const byDate = new Map<CalendarDate, number[]>();
  for (const reading of readings) {
    // Glucose after food says more about the meal than about a trend.
    if (reading.meal === 'one_hour_after' || reading.meal === 'two_hours_after') continue;
    const date = localDate(new Date(reading.takenAt));
    const values = byDate.get(date) ?? [];
    values.push(standardValue(reading, measure));
    byDate.set(date, values);
  }
  return [...byDate].map(([date, values]) => ({ date, value: mean(values) }));
}

function baselineBefore(days: DailyMean[], end: CalendarDate, measure: Measure): Baseline | null {
  const start = addDays(end, -BASELINE_DAYS);
  const values = days.filter(({ date }) => date >= start && date < end).map(({ value }) => value);
  if (values.length < MIN_BASELINE_DAYS) return null;
  return { mean: mean(values), deviation: Math.max(standardDeviation(values), LEAST_DEVIATION[measure]) };
}

const startOfWeekEnding = (date: CalendarDate): CalendarDate => addDays(date, 1 - RECENT_DAYS);

/** The range that a measure has kept to lately, in its standard unit. Null while there is too little data. */
export function usualRange(
  readings: readonly TimedValues[],
  measure: Measure,
  today: CalendarDate,
): [number, number] | null {
  const days = dailyMeans(readings, measure);
  const baseline = baselineBefore(days, startOfWeekEnding(today), measure) ?? baselineBefore(days, today, measure);
  return baseline && [baseline.mean - WEEK_LIMIT * baseline.deviation, baseline.mean + WEEK_LIMIT * baseline.deviation];
}

function daysAdrift(days: DailyMean[], measure: Measure, today: CalendarDate): number {
  const [previous, last] = days.slice(-2);
  if (!previous || !last || daysBetween(last.date, today) > STALE_AFTER_DAYS) return 0;

  const harm = (value: number, baseline: Baseline | null): number =>
    baseline ? ((measure === 'spo2' ? -1 : 1) * (value - baseline.mean)) / baseline.deviation : 0;
  const harmOn = (day: DailyMean): number => harm(day.value, baselineBefore(days, day.date, measure));

  const weekStart = startOfWeekEnding(last.date);
  const week = days.filter(({ date }) => date >= weekStart).map(({ value }) => value);
  const beforeWeek = baselineBefore(days, weekStart, measure);
  const isSudden = harmOn(last) > ONE_DAY_LIMIT || Math.min(harmOn(last), harmOn(previous)) > TWO_DAY_LIMIT;
  const isGradual = week.length >= MIN_RECENT_DAYS && harm(mean(week), beforeWeek) > WEEK_LIMIT;
  if (!isSudden && !isGradual) return 0;

  const usual = beforeWeek ?? baselineBefore(days, last.date, measure);
  const firstOutside = days[days.findLastIndex(({ value }) => harm(value, usual) <= WEEK_LIMIT) + 1];
  return firstOutside ? daysBetween(firstOutside.date, last.date) + 1 : 1;
}

/** Whether one vital's readings, oldest first, have left the person's usual range in the harmful direction. */
export function findDrift(readings: readonly TimedValues[], type: VitalType, today: CalendarDate): Drift | null {
  const days = Math.max(
    ...measuresOf(type).map((measure) => daysAdrift(dailyMeans(readings, measure), measure, today)),
  );
  return days > 0 ? { type, direction: type === 'spo2' ? 'down' : 'up', days } : null;
}
