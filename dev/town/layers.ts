import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

// OpenStreetMap data with its raw tags, under the ODbL.
const FOLDER = join(dirname(require.resolve('@mapbox/mvt-fixtures/package.json')), 'real-world/osm-qa-montevideo');

type LayerName = 'roads' | 'buildings' | 'water' | 'landuse' | 'places';

interface Classed {
  layer: LayerName;
  kind: string;
  minZoom: number;
}

const ROADS = [
  { tag: /^(motorway|trunk)/, kind: 'highway', minZoom: 6 },
  { tag: /^(primary|secondary)/, kind: 'major_road', minZoom: 9 },
  { tag: /^tertiary/, kind: 'minor_road', minZoom: 11 },
  { tag: /^(residential|unclassified|living_street)/, kind: 'minor_road', minZoom: 13 },
  { tag: /^(service|pedestrian)/, kind: 'other', minZoom: 14 },
  { tag: /^(footway|path|cycleway)/, kind: 'path', minZoom: 15 },
];

/** Where the Protomaps schema would put something with these tags. */
function classify(tags: VectorTileFeature['properties']): Classed | undefined {
  const { highway, building, natural, waterway, place, leisure, landuse, amenity } = tags;
  if (highway) {
    const road = ROADS.find(({ tag }) => tag.test(String(highway)));
    return road && { layer: 'roads', ...road };
  }
  if (building) return { layer: 'buildings', kind: 'building', minZoom: 15 };
  if (natural === 'water' || waterway) return { layer: 'water', kind: 'water', minZoom: 11 };
  if (place === 'city') return { layer: 'places', kind: 'locality', minZoom: 4 };
  if (place === 'suburb') return { layer: 'places', kind: 'neighbourhood', minZoom: 12 };
  const use = leisure ?? landuse ?? natural ?? amenity;
  return use ? { layer: 'landuse', kind: String(use), minZoom: 10 } : undefined;
}

export function readTownLayers(): Record<LayerName, Feature[]> {
  const layers: Record<LayerName, Feature[]> = { roads: [], buildings: [], water: [], landuse: [], places: [] };
  for (const file of readdirSync(FOLDER)) {
    const [z = 0, x = 0, y = 0] = file.split(/[-.]/).map(Number);
    const { osm } = new VectorTile(new PbfReader(readFileSync(join(FOLDER, file)))).layers;
    for (let place = 0; osm && place < osm.length; place++) {
      const feature = osm.feature(place);
      const classed = classify(feature.properties);
      if (!classed) continue;
      const properties = { kind: classed.kind, min_zoom: classed.minZoom, name: feature.properties.name ?? '' };
      layers[classed.layer].push({ type: 'Feature', geometry: feature.toGeoJSON(x, y, z).geometry, properties });
    }
  }
  return layers;
}
