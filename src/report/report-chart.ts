import type { ChartPicture, Point } from '@/src/ui/chart/picture';
import { PALETTES } from '@/src/ui/tokens';
import { markup, type Markup } from './markup';

const colors = PALETTES.light;
const MARGIN = { left: 30, right: 22, top: 8, bottom: 18 };

/** The picture that `Chart` shows on screen, as SVG for paper. */
export function reportChart(picture: ChartPicture, height = 130, width = 340): Markup {
  const { xDomain, yDomain, xTicks, yTicks, lines, bands = [], limits = [], marks = [], notes = [] } = picture;
  const [left, right, top, bottom] = [MARGIN.left, width - MARGIN.right, MARGIN.top, height - MARGIN.bottom];
  const share = (value: number, [min, max]: [number, number]): number => (value - min) / (max - min);
  const across = (x: number): string => (left + share(x, xDomain) * (right - left)).toFixed(1);
  const down = (y: number): string => (bottom - share(y, yDomain) * (bottom - top)).toFixed(1);
  const path = (points: Point[]): string => points.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ');

  const shapes = [
    ...bands.map(({ points, color, opacity = 1 }) => {
      const outline = [
        ...points.map(({ x, high }) => ({ x, y: high })),
        ...points.map(({ x, low }) => ({ x, y: low })).reverse(),
      ];
      return markup`<polygon points="${path(outline)}" fill="${colors[color]}" opacity="${opacity}"/>`;
    }),
    ...limits.map(
      (y) =>
        markup`<path d="M${left} ${down(y)}H${right}" stroke="${colors.danger}" stroke-width="0.6" stroke-dasharray="3 3"/>`,
    ),
    ...lines.map(({ points, color, isDashed }) => {
      const stroke = isDashed ? markup`stroke-width="0.7" stroke-dasharray="3 3"` : markup`stroke-width="1"`;
      return markup`<polyline points="${path(points)}" fill="none" stroke="${colors[color]}" stroke-linejoin="round" ${stroke}/>`;
    }),
    ...marks.map(
      ({ x, y, color }) => markup`<circle cx="${across(x)}" cy="${down(y)}" r="2.2" fill="${colors[color]}"/>`,
    ),
    ...yTicks.map(
      ({ value, label, color = 'caption' }) =>
        markup`<text x="${left - 5}" y="${down(value)}" dy="3" text-anchor="end" fill="${colors[color]}">${label}</text>`,
    ),
    ...xTicks.map(
      ({ value, label }) => markup`<text x="${across(value)}" y="${height - 4}" text-anchor="middle">${label}</text>`,
    ),
    ...notes.map(
      ({ x, y, text, side }) =>
        markup`<text x="${across(x)}" y="${down(y)}" dx="${side === 'left' ? -4 : 4}" dy="3" text-anchor="${side === 'left' ? 'end' : 'start'}">${text}</text>`,
    ),
  ];
  return markup`<svg viewBox="0 0 ${width} ${height}" font-size="8" fill="${colors.caption}">${shapes}</svg>`;
}
