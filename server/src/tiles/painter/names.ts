import { createRequire } from 'node:module';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { roomForNames } from './name-room';
import type { Shape } from './shapes';
import { placementsAlong, type Placement } from './stretches';
import { ROAD_STYLES, type Palette } from './style';
import type { Cutout, Spot } from './tile-space';

const FONT_FILE = '@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf';
GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_FILE), 'Manrope');

const PLACE_FONT = '12px Manrope, sans-serif';
const STREET_FONT = '10px Manrope, sans-serif';
const HALO_WIDTH = 2.5;
const PLACES_UNTIL_ZOOM = 15;

/** Each named street with all of its pieces, the most important first. */
function streetsAt(zoom: number, roads: Shape[]): Map<string, Spot[][]> {
  const kinds = ROAD_STYLES.filter(({ namedFromZoom = Infinity }) => zoom >= namedFromZoom).reverse();
  const streets = new Map<string, Spot[][]>();
  for (const { name, lines } of kinds.flatMap(({ kind }) => roads.filter((road) => road.kind === kind))) {
    if (name) streets.set(name, [...(streets.get(name) ?? []), ...lines]);
  }
  return streets;
}

export function paintNames(
  pen: SKRSContext2D,
  { places, roads }: { places: Shape[]; roads: Shape[] },
  { side, zoom }: Cutout,
  palette: Palette,
): void {
  const claimRoom = roomForNames(side);

  function write(name: string, placementsFor: (width: number) => Placement[]): void {
    const { width } = pen.measureText(name);
    for (const placement of placementsFor(width)) {
      if (!claimRoom(name, placement, width)) continue;
      pen.save();
      pen.translate(placement.x, placement.y);
      pen.rotate(placement.angle);
      pen.strokeText(name, 0, 0);
      pen.fillText(name, 0, 0);
      pen.restore();
    }
  }

  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.strokeStyle = palette.ground;
  pen.lineWidth = HALO_WIDTH;

  pen.font = PLACE_FONT;
  pen.fillStyle = palette.placeName;
  for (const { name, lines } of zoom <= PLACES_UNTIL_ZOOM ? places : []) {
    if (name) write(name, () => lines.flat().map((spot) => ({ ...spot, angle: 0 })));
  }

  pen.font = STREET_FONT;
  pen.fillStyle = palette.streetName;
  for (const [name, pieces] of streetsAt(zoom, roads)) write(name, (width) => placementsAlong(pieces, width));
}
