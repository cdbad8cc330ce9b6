import { formatNumber } from '@/src/i18n/format';
import type { Tick } from '@/src/ui/chart/picture';
import { roundScale } from '@/src/ui/chart/round-scale';

const HEADROOM = 0.08;
const LABEL_CLEARANCE = 0.09;

/** An axis that holds every value, with the limits named in red and round numbers where they leave room. */
export function valueAxis(values: number[], limits: number[]): { yDomain: [number, number]; yTicks: Tick[] } {
  const [lowest, highest] = [Math.min(...values, ...limits), Math.max(...values, ...limits)];
  const margin = Math.max((highest - lowest) * HEADROOM, 0.3);
  const [bottom, top] = [lowest - margin, highest + margin];
  const isClearOfLimits = ({ value }: Tick): boolean =>
    limits.every((limit) => Math.abs(limit - value) > (top - bottom) * LABEL_CLEARANCE);

  const round = roundScale([lowest, highest]).ticks.filter(({ value }) => value >= bottom && value <= top);
  const named = limits.map((value): Tick => ({ value, label: formatNumber(value), color: 'danger' }));
  return { yDomain: [bottom, top], yTicks: [...round.filter(isClearOfLimits), ...named] };
}
