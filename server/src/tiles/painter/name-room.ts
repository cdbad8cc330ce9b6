import { gapBetween, type Placement } from './stretches';
import type { Spot } from './tile-space';

const CELL = 14;
const EDGE = 7;
const REPEAT_AFTER = 260;
const NEIGHBOURS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x: x * CELL, y: y * CELL })));

const cellOf = (x: number, y: number): string => `${Math.floor(x / CELL)} ${Math.floor(y / CELL)}`;

function spotsUnder({ x, y, angle }: Placement, width: number): Spot[] {
  const steps = Math.ceil(width / (CELL / 2));
  return Array.from({ length: steps + 1 }, (_, step) => (step / steps - 0.5) * width).map((along) => ({
    x: x + along * Math.cos(angle),
    y: y + along * Math.sin(angle),
  }));
}

/** Takes the room for a name, unless it would touch another, repeat itself too soon or be cut by the edge. */
export type ClaimRoom = (name: string, placement: Placement, width: number) => boolean;

/** Room is shared out over a whole stored tile, so that all of its cutouts agree and a name can run across them. */
export function roomForNames(side: number): ClaimRoom {
  const takenCells = new Set<string>();
  const placed = new Map<string, Spot[]>();
  const isFree = ({ x, y }: Spot): boolean =>
    Math.min(x, y) >= EDGE && Math.max(x, y) <= side - EDGE && !takenCells.has(cellOf(x, y));

  return (name, placement, width) => {
    const earlier = placed.get(name) ?? [];
    if (earlier.some((spot) => gapBetween(spot, placement) < REPEAT_AFTER)) return false;
    const spots = spotsUnder(placement, width);
    if (!spots.every(isFree)) return false;

    for (const { x, y } of spots) NEIGHBOURS.forEach((step) => takenCells.add(cellOf(x + step.x, y + step.y)));
    placed.set(name, [...earlier, placement]);
    return true;
  };
}
