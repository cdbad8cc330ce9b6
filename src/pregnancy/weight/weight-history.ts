import { fromMetric, type WeightUnit } from '@halewise/core/numbers/body-units';
import { gestationDays } from '@halewise/core/pregnancy/gestation';
import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import {
  advisedGainAt,
  advisedTotalGain,
  FULL_GAIN_WEEK,
  STEADY_GAIN_FROM_WEEK,
} from '@halewise/core/pregnancy/weight-gain';
import { daysBetween, type CalendarDate } from '@halewise/core/time/calendar';
import { typedIn } from '@/src/baby/units';
import { copy } from '@/src/i18n/copy';
import type { ChartPicture } from '@/src/ui/chart/picture';
import { roundScale } from '@/src/ui/chart/round-scale';
import type { PregnancyRecords } from '../select';

const WEEK_TICKS = [0, 10, 20, 30, 40];

export interface Weighing {
  id: string;
  source: 'visit' | 'weigh-in';
  date: CalendarDate;
  /** With its fraction. */
  week: number;
  weightKg: number;
}

/** Her weights from visits and from home, oldest first. */
export function weighingsOf({ dueDate }: Pregnancy, { visits, weighIns }: PregnancyRecords): Weighing[] {
  const entries = [
    ...visits.map((visit) => ({ ...visit, source: 'visit' as const })),
    ...weighIns.map((weighIn) => ({ ...weighIn, source: 'weigh-in' as const })),
  ];
  return entries
    .flatMap(({ id, source, date, weightKg }) =>
      weightKg ? { id, source, date, weightKg, week: gestationDays(dueDate, date) / 7 } : [],
    )
    .sort((a, b) => daysBetween(b.date, a.date));
}

/** "+8.4" or "−1.2". */
export function formatGain(unit: WeightUnit, gainKg: number): string {
  return (gainKg < 0 ? '−' : '+') + typedIn(unit, Math.abs(gainKg), 1);
}

/** Her gain since before the pregnancy, on the band advised for her where there is one. */
export function gainPicture(
  pregnancy: Pregnancy,
  startKg: number,
  weighings: Weighing[],
  unit: WeightUnit,
): ChartPicture {
  const total = advisedTotalGain(pregnancy);
  const band = [0, STEADY_GAIN_FROM_WEEK, FULL_GAIN_WEEK].flatMap((week) => {
    if (!total) return [];
    const [low, high] = advisedGainAt(total, week);
    return { x: week, low: fromMetric(low, unit), high: fromMetric(high, unit) };
  });
  const gains = weighings.map(({ week, weightKg }) => ({ x: week, y: fromMetric(weightKg - startKg, unit) }));
  const { domain, ticks } = roundScale([0, ...gains.map(({ y }) => y), ...band.map(({ high }) => high)]);

  return {
    xDomain: [0, Math.max(FULL_GAIN_WEEK, ...gains.map(({ x }) => x))],
    yDomain: domain,
    xTicks: WEEK_TICKS.map((week) => ({ value: week, label: copy.pregnancy.weight.weekTick(week) })),
    yTicks: ticks,
    bands: total ? [{ points: band, color: 'accent', opacity: 0.16 }] : [],
    lines: [{ points: [{ x: 0, y: 0 }, ...gains], color: 'ink' }],
    marks: gains.map((point) => ({ ...point, color: 'ink' })),
  };
}
