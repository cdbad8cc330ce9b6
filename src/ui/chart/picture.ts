import type { Color } from '../tokens';

export interface Point {
  x: number;
  y: number;
}

export interface Tick {
  value: number;
  label: string;
  color?: Color;
}

/** What a chart shows, as plain data. The screen and the PDF reports both draw it. */
export interface ChartPicture {
  xDomain: [number, number];
  yDomain: [number, number];
  xTicks: Tick[];
  yTicks: Tick[];
  lines: { points: Point[]; color: Color; isDashed?: boolean }[];
  bands?: { points: { x: number; low: number; high: number }[]; color: Color; opacity?: number }[];
  /** Dashed red lines across the chart. */
  limits?: number[];
  marks?: (Point & { color: Color })[];
  /** Words placed to one side of a point, such as a band's name or a percentile. */
  notes?: (Point & { text: string; side: 'left' | 'right'; color?: Color })[];
}
