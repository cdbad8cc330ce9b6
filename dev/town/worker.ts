import { paintVectors } from '@halewise/server/tiles/painter/paint';
import { cutoutOf } from '@halewise/server/tiles/painter/tile-space';
import type { TileRequest } from '@halewise/server/tiles/tile-source';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { readTownLayers } from './layers';

// As deep as a Protomaps extract goes.
const DEEPEST_ZOOM = 15;

const indexes = Object.entries(readTownLayers()).map(([name, features]) => ({
  name,
  index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: DEEPEST_ZOOM, buffer: 128 }),
}));

export function paint(tile: TileRequest): Uint8Array {
  const cutout = cutoutOf(tile, DEEPEST_ZOOM);
  const { z, x, y } = cutout.source;
  const layers = indexes.map(({ name, index }) => [name, index.getTile(z, x, y) ?? { features: [] }]);
  return paintVectors(fromGeojsonVt(Object.fromEntries(layers)), cutout, tile.theme);
}
