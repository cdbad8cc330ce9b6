import type { Theme } from '../tile-source';

const light = {
  ground: '#F0EEE8',
  green: '#D5E7D1',
  sand: '#F3EBD3',
  hospital: '#F6DEDC',
  campus: '#ECE6D8',
  water: '#C5DDEB',
  building: '#E3DFD5',
  rail: '#D2CEC4',
  path: '#FAF9F5',
  street: '#FFFFFF',
  avenue: '#FCEFC7',
  highway: '#F8DDA0',
  streetName: '#555A54',
  placeName: '#3F5A52',
};

export type Paint = keyof typeof light;
export type Palette = Record<Paint, string>;

const dark: Palette = {
  ground: '#151C19',
  green: '#182C23',
  sand: '#26271E',
  hospital: '#2E2221',
  campus: '#1D221C',
  water: '#14293A',
  building: '#1F2723',
  rail: '#303834',
  path: '#222D28',
  street: '#2B332F',
  avenue: '#423F2F',
  highway: '#554B31',
  streetName: '#A9B1AB',
  placeName: '#B5D3CA',
};

export const PALETTES: Record<Theme, Palette> = { light, dark };

/** The kinds of land in the Protomaps schema that get a colour, in the order they are painted. */
export const LAND_STYLES: { paint: Paint; kinds: string[] }[] = [
  { paint: 'campus', kinds: ['school', 'college', 'university'] },
  { paint: 'hospital', kinds: ['hospital'] },
  { paint: 'green', kinds: ['park', 'garden', 'playground', 'recreation_ground', 'pitch', 'golf_course', 'cemetery'] },
  { paint: 'green', kinds: ['forest', 'wood', 'grass', 'meadow', 'wetland', 'nature_reserve', 'national_park'] },
  { paint: 'sand', kinds: ['beach', 'sand'] },
];

export interface RoadStyle {
  kind: string;
  paint: Paint;
  /** In points at zoom 15. */
  width: number;
  namedFromZoom?: number;
}

/** From the bottom of the map to the top. */
export const ROAD_STYLES: RoadStyle[] = [
  { kind: 'path', paint: 'path', width: 1 },
  { kind: 'rail', paint: 'rail', width: 1 },
  { kind: 'other', paint: 'street', width: 1.5, namedFromZoom: 16 },
  { kind: 'minor_road', paint: 'street', width: 2.6, namedFromZoom: 15 },
  { kind: 'major_road', paint: 'avenue', width: 5, namedFromZoom: 13 },
  { kind: 'highway', paint: 'highway', width: 6, namedFromZoom: 12 },
];

const WIDENING_PER_ZOOM = 1.6;
const THINNEST_LINE = 0.6;

export function widthAt(zoom: number, widthAt15: number): number {
  return Math.max(THINNEST_LINE, widthAt15 * WIDENING_PER_ZOOM ** (zoom - 15));
}
