import { formatNumber } from '@/src/i18n/format';
import type { Tick } from '@/src/ui/chart/picture';

const ROUND_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_STEPS = 5;
const HEADROOM = 0.08;
const LABEL_CLEARANCE = 0.09;

/** An axis that holds every value, with the limits named in red and round numbers where they leave room. */
export function valueAxis(values: number[], limits: number[]): { yDomain: [number, number]; yTicks: Tick[] } {
  const [lowest, highest] = [Math.min(...values, ...limits), Math.max(...values, ...limits)];
  const margin = Math.max((highest - lowest) * HEADROOM, 0.3);
  const [bottom, top] = [lowest - margin, highest + margin];
  const step = ROUND_STEPS.find((size) => (top - bottom) / size <= MAX_STEPS) ?? top;

  const round = Array.from({ length: MAX_STEPS + 1 }, (_, place) => (Math.ceil(bottom / step) + place) * step).filter(
    (value) => value <= top && limits.every((limit) => Math.abs(limit - value) > (top - bottom) * LABEL_CLEARANCE),
  );
  return {
    yDomain: [bottom, top],
    yTicks: [
      ...round.map((value): Tick => ({ value, label: formatNumber(value) })),
      ...limits.map((value): Tick => ({ value, label: formatNumber(value), color: 'danger' })),
    ],
  };
}
