import { loadImage } from '@napi-rs/canvas';
import { TileType } from 'pmtiles';
import { canvasFor, type Cutout } from './tile-space';

/** Part of a raster archive's deepest tile, so that zooming in further blurs the map and does not blank it. */
export async function enlargePicture(picture: Uint8Array, cutout: Cutout, type: TileType): Promise<Uint8Array> {
  const canvas = canvasFor(cutout);
  canvas.getContext('2d').drawImage(await loadImage(picture), 0, 0, cutout.side, cutout.side);
  if (type === TileType.Png) return canvas.encodeSync('png');
  return canvas.encodeSync(type === TileType.Jpeg ? 'jpeg' : 'webp');
}
