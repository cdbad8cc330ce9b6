import { formatNumber } from '@/src/i18n/format';
import type { Tick } from './picture';

const STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const MAX_STEPS = 6;

/** An axis that holds all the values, starting and ending on round numbers. */
export function roundScale(values: number[]): { domain: [number, number]; ticks: Tick[] } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const step = STEPS.find((size) => Math.ceil(most / size) - Math.floor(least / size) <= MAX_STEPS) ?? 500;
  const from = Math.floor(least / step) * step;
  const to = Math.max(from + step, Math.ceil(most / step) * step);
  const marked = Array.from({ length: (to - from) / step + 1 }, (_, place) => from + place * step);
  return { domain: [from, to], ticks: marked.map((value) => ({ value, label: formatNumber(value) })) };
}
