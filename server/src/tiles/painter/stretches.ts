import type { Spot } from './tile-space';

const MAX_BEND = 2.5;
const STEP = 16;

/** The middle of a name, and its slant in radians. */
export interface Placement extends Spot {
  angle: number;
}

type Stretch = [from: Spot, to: Spot];

export const gapBetween = (a: Spot, b: Spot): number => Math.hypot(b.x - a.x, b.y - a.y);
const meets = (a?: Spot, b?: Spot): boolean => a?.x === b?.x && a?.y === b?.y;

/** A street is stored in many short pieces, few of which could hold its name alone. */
function joinPieces(pieces: Spot[][]): Spot[][] {
  let lines: Spot[][] = [];
  for (const piece of pieces) {
    const before = lines.find((line) => meets(line.at(-1), piece[0]));
    const after = lines.find((line) => line !== before && meets(line[0], piece.at(-1)));
    lines = lines.filter((line) => line !== before && line !== after);
    lines.push([...(before ?? []), ...piece, ...(after ?? [])]);
  }
  return lines;
}

function strays(spot: Spot, [from, to]: Stretch): boolean {
  const twiceTheTriangle = Math.abs((to.x - from.x) * (spot.y - from.y) - (to.y - from.y) * (spot.x - from.x));
  return twiceTheTriangle > MAX_BEND * gapBetween(from, to);
}

function straightStretches([first, ...rest]: Spot[]): Stretch[] {
  if (!first) return [];
  const stretches: Stretch[] = [];
  let from = first;
  let passed: Spot[] = [];
  for (const spot of rest) {
    const last = passed.at(-1);
    if (last && passed.some((between) => strays(between, [from, spot]))) {
      stretches.push([from, last]);
      from = last;
      passed = [];
    }
    passed.push(spot);
  }
  return [...stretches, [from, passed.at(-1) ?? from]];
}

function placementsOn([from, to]: Stretch, width: number): Placement[] {
  const length = gapBetween(from, to);
  if (length < width) return [];
  // The plain arctangent never turns a name upside down.
  const angle = Math.atan((to.y - from.y) / (to.x - from.x));
  const stepsEachWay = Math.floor((length - width) / 2 / STEP);
  return Array.from({ length: 2 * stepsEachWay + 1 }, (_, place) => place - stepsEachWay)
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .map((steps) => 0.5 + (steps * STEP) / length)
    .map((share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share, angle }));
}

/** Where a name of this width lies straight along a street: the longest stretch first, from its middle outwards. */
export function placementsAlong(pieces: Spot[][], width: number): Placement[] {
  return joinPieces(pieces)
    .flatMap(straightStretches)
    .sort((a, b) => gapBetween(...b) - gapBetween(...a))
    .flatMap((stretch) => placementsOn(stretch, width));
}
