import { workerData } from 'node:worker_threads';
import { TileType } from 'pmtiles';
import { archiveIn } from './archive-file';
import { enlargePicture } from './painter/enlarge';
import { paintVectors } from './painter/paint';
import { cutoutOf } from './painter/tile-space';
import type { TileRequest } from './tile-source';

const archive = archiveIn(workerData);

export async function paint(tile: TileRequest): Promise<Uint8Array | undefined> {
  const { maxZoom, tileType } = await archive.getHeader();
  const cutout = cutoutOf(tile, maxZoom);
  const stored = await archive.getZxy(cutout.source.z, cutout.source.x, cutout.source.y);
  const bytes = stored && new Uint8Array(stored.data);

  if (tileType === TileType.Mvt) return paintVectors(bytes, cutout, tile.theme);
  return bytes && enlargePicture(bytes, cutout, tileType);
}
