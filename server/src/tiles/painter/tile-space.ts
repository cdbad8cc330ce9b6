import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { TileAddress } from '../tile-source';

/** A tile's side in points. It is painted at twice that in pixels, for phone screens. */
const TILE_POINTS = 256;
const PIXELS_PER_POINT = 2;

/** A place in points from the top left of a stored tile. */
export interface Spot {
  x: number;
  y: number;
}

/** The part of a stored tile that a requested one shows. Past an archive's deepest zoom, it is less than the whole. */
export interface Cutout {
  source: TileAddress;
  zoom: number;
  /** The stored tile's side, in points at this zoom. */
  side: number;
  corner: Spot;
}

export function cutoutOf({ z, x, y }: TileAddress, deepestStoredZoom: number): Cutout {
  const sourceZoom = Math.min(z, deepestStoredZoom);
  const across = 2 ** (z - sourceZoom);
  return {
    source: { z: sourceZoom, x: Math.floor(x / across), y: Math.floor(y / across) },
    zoom: z,
    side: TILE_POINTS * across,
    corner: { x: (x % across) * TILE_POINTS, y: (y % across) * TILE_POINTS },
  };
}

/** A canvas on which the whole stored tile can be drawn, and only the cutout shows. */
export function canvasFor({ corner }: Cutout): Canvas {
  const canvas = createCanvas(TILE_POINTS * PIXELS_PER_POINT, TILE_POINTS * PIXELS_PER_POINT);
  const pen = canvas.getContext('2d');
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.translate(-corner.x, -corner.y);
  return canvas;
}
