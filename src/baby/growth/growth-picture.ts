import { correctedFrom } from '@halewise/core/baby/age';
import type { Baby } from '@halewise/core/baby/baby';
import { growthCurve, plot, type Indicator, type Plotted } from '@halewise/core/baby/growth';
import type { GrowthPoint } from '@halewise/core/baby/growth-history';
import { PERCENTILE_LINES } from '@halewise/core/baby/percentile';
import { fromMetric, toMetric, type BodyUnit, type LengthUnit } from '@halewise/core/numbers/body-units';
import { copy } from '@/src/i18n/copy';
import type { ChartPicture, Point } from '@/src/ui/chart/picture';
import { roundScale } from '@/src/ui/chart/round-scale';
import type { BodyUnits } from '../units';

const words = copy.baby.growth;
const DAYS_PER_MONTH = 30.4375;
const SHORTEST_CHARTED_CM = 45;
const ROOM_TO_GROW_CM = 5;
// Five labels need this share of the chart's height; with less, only three are shown.
const ROOM_FOR_ALL_LABELS = 0.27;
// More dots than this would hide the line, so then only the last is drawn.
const MAX_MARKS = 40;
const AGE_SPANS = [
  { months: 3, step: 1 },
  { months: 6, step: 2 },
  { months: 12, step: 3 },
  { months: 24, step: 6 },
];

type Axis = Pick<ChartPicture, 'xDomain' | 'xTicks'>;
type Percentile = keyof typeof PERCENTILE_LINES;

function ageAxis(baby: Baby, ages: number[]): Axis {
  const oldestMonths = Math.max(...ages) / DAYS_PER_MONTH;
  const years = Math.ceil(oldestMonths / 12);
  const inYears = { months: years * 12, step: Math.ceil(years / 4) * 12 };
  const span = AGE_SPANS.find(({ months }) => months >= oldestMonths) ?? inYears;

  function labelAt(month: number): string {
    if (month === 0) return correctedFrom(baby, baby.birthDate) ? words.dueDate : words.birth;
    return span === inYears ? words.yearsTick(month / 12) : words.monthsTick(month);
  }

  const months = Array.from({ length: span.months / span.step + 1 }, (_, place) => place * span.step);
  return {
    xDomain: [Math.min(0, ...ages), span.months * DAYS_PER_MONTH],
    xTicks: months.map((month) => ({ value: month * DAYS_PER_MONTH, label: labelAt(month) })),
  };
}

function lengthAxis(unit: LengthUnit, lengths: number[]): Axis {
  const shown = [SHORTEST_CHARTED_CM, ...lengths, Math.max(...lengths) + ROOM_TO_GROW_CM];
  const { domain, ticks } = roundScale(shown.map((length) => fromMetric(length, unit)));
  return {
    xDomain: [toMetric(domain[0], unit), toMetric(domain[1], unit)],
    xTicks: ticks
      .filter((_, place) => place % 2 === 0)
      .map(({ value, label }) => ({ value: toMetric(value, unit), label: `${label} ${unit}` })),
  };
}

export function isWeight(indicator: Indicator): boolean {
  return indicator === 'weightForAge' || indicator === 'weightForLength';
}

export function chartUnit(indicator: Indicator, units: BodyUnits): BodyUnit {
  if (!isWeight(indicator)) return units.length;
  return units.weight === 'lb' ? 'lb' : 'kg';
}

/** A baby's measurements on WHO's percentile bands. At least one of them must have what the indicator needs. */
export function growthPicture(
  baby: Baby,
  history: GrowthPoint[],
  indicator: Indicator,
  units: BodyUnits,
): ChartPicture {
  const plotted = history.flatMap((point) => plot(indicator, point) ?? []);
  const places = plotted.map(({ at }) => at);
  const axis = indicator === 'weightForLength' ? lengthAxis(units.length, places) : ageAxis(baby, places);

  const toPoint = ({ at, value }: Plotted): Point => ({ x: at, y: fromMetric(value, chartUnit(indicator, units)) });
  const line = (percentile: Percentile): Point[] =>
    growthCurve(indicator, baby.sex, PERCENTILE_LINES[percentile], axis.xDomain).map(toPoint);
  const between = (lower: Point[], upper: Point[]): { x: number; low: number; high: number }[] =>
    lower.map(({ x, y }, place) => ({ x, low: y, high: upper[place]?.y ?? y }));

  const points = plotted.map(toPoint);
  const outerBand = between(line(3), line(97));
  const { domain, ticks } = roundScale([
    ...points.map(({ y }) => y),
    ...outerBand.flatMap(({ low, high }) => [low, high]),
  ]);
  const { low = 0, high = 0 } = outerBand.at(-1) ?? {};
  const hasRoom = (high - low) / (domain[1] - domain[0]) >= ROOM_FOR_ALL_LABELS;
  const labelled: Percentile[] = hasRoom ? [3, 15, 50, 85, 97] : [3, 50, 97];
  const lines: ChartPicture['lines'] = [
    { points: line(50), color: 'accent', isDashed: true },
    { points, color: 'ink' },
  ];

  return {
    ...axis,
    yDomain: domain,
    yTicks: ticks,
    bands: [outerBand, between(line(15), line(85))]
      .filter((band) => band.length > 1)
      .map((band) => ({ points: band, color: 'accent', opacity: 0.13 })),
    lines: lines.filter((one) => one.points.length > 1),
    marks: points.slice(points.length > MAX_MARKS ? -1 : 0).map((point) => ({ ...point, color: 'ink' })),
    notes: labelled.flatMap((percentile) => {
      const end = line(percentile).at(-1);
      return end ? { ...end, text: String(percentile), side: 'right' } : [];
    }),
  };
}
