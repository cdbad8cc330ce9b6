import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Theme } from '../tile-source';
import { paintNames } from './names';
import { readShapes, type Shape } from './shapes';
import { LAND_STYLES, PALETTES, ROAD_STYLES, widthAt } from './style';
import { canvasFor, type Cutout, type Spot } from './tile-space';

const BUILDINGS_FROM_ZOOM = 15;
const STREAM_WIDTH = 1.5;

function trace(pen: SKRSContext2D, lines: Spot[][]): void {
  pen.beginPath();
  for (const line of lines) {
    line.forEach(({ x, y }, place) => (place === 0 ? pen.moveTo(x, y) : pen.lineTo(x, y)));
  }
}

function fill(pen: SKRSContext2D, shapes: Shape[], color: string): void {
  pen.fillStyle = color;
  for (const { lines } of shapes) {
    trace(pen, lines);
    pen.fill();
  }
}

function stroke(pen: SKRSContext2D, shapes: Shape[], color: string, width: number): void {
  pen.strokeStyle = color;
  pen.lineWidth = width;
  for (const { lines } of shapes) {
    trace(pen, lines);
    pen.stroke();
  }
}

const ofKinds = (shapes: Shape[], kinds: string[]): Shape[] => shapes.filter(({ kind }) => kinds.includes(kind));

/** A PNG of a vector tile in the Protomaps schema. Without one, it is bare ground. */
export function paintVectors(bytes: Uint8Array | undefined, cutout: Cutout, theme: Theme): Uint8Array {
  const { side, zoom } = cutout;
  const palette = PALETTES[theme];
  const shapesOf = readShapes(bytes, cutout);
  const land = [...shapesOf('landcover', 'Polygon'), ...shapesOf('landuse', 'Polygon')];
  const roads = shapesOf('roads', 'LineString');

  const canvas = canvasFor(cutout);
  const pen = canvas.getContext('2d');
  pen.lineCap = 'round';
  pen.lineJoin = 'round';
  pen.fillStyle = palette.ground;
  pen.fillRect(0, 0, side, side);

  for (const { paint, kinds } of LAND_STYLES) fill(pen, ofKinds(land, kinds), palette[paint]);
  fill(pen, shapesOf('water', 'Polygon'), palette.water);
  stroke(pen, shapesOf('water', 'LineString'), palette.water, widthAt(zoom, STREAM_WIDTH));
  if (zoom >= BUILDINGS_FROM_ZOOM) fill(pen, shapesOf('buildings', 'Polygon'), palette.building);
  for (const { kind, paint, width } of ROAD_STYLES) {
    stroke(pen, ofKinds(roads, [kind]), palette[paint], widthAt(zoom, width));
  }
  paintNames(pen, { places: shapesOf('places', 'Point'), roads }, cutout, palette);

  // The asynchronous encoder would take up the thread pool that the server's file reads share.
  return canvas.encodeSync('png');
}
