import { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Cutout, Spot } from './tile-space';

export interface Shape {
  kind: string;
  name: string;
  lines: Spot[][];
}

export type ShapesOf = (layer: string, type: 'Point' | 'LineString' | 'Polygon') => Shape[];

/** Reads a vector tile's layers, scaled to points, leaving out what is meant for closer zooms. */
export function readShapes(bytes: Uint8Array | undefined, { side, zoom }: Cutout): ShapesOf {
  const layers = bytes ? new VectorTile(new PbfReader(bytes)).layers : {};
  return (name, type) => {
    const layer = layers[name];
    if (!layer) return [];
    const scale = side / layer.extent;
    return Array.from({ length: layer.length }, (_, place) => layer.feature(place))
      .filter((feature) => VectorTileFeature.types[feature.type] === type)
      .filter(({ properties }) => Number(properties.min_zoom ?? 0) <= zoom)
      .map((feature) => ({
        kind: String(feature.properties.kind),
        name: String(feature.properties.name ?? ''),
        lines: feature.loadGeometry().map((line) => line.map(({ x, y }) => ({ x: x * scale, y: y * scale }))),
      }));
  };
}
