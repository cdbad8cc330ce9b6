import { fileURLToPath } from 'node:url';
import { areaAround, type Area } from '@halewise/core/geo/area';
import type { Logger } from 'pino';
import { TileType, type Header, type PMTiles } from 'pmtiles';
import { z } from 'zod';
import { SettingsError } from '../settings';
import { archiveIn } from './archive-file';
import { painterPool } from './painter-pool';
import type { TileSource } from './tile-source';

const WORKER_FILE = fileURLToPath(new URL('./archive-worker.ts', import.meta.url));
const WHOLE_WORLD: Area = { lat: 0, lng: 0, radius: 8_000_000 };
const PICTURE_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

const vectorMetadata = z.object({
  vector_layers: z.array(z.object({ id: z.string(), fields: z.record(z.string(), z.unknown()) })),
});

const unusable = (why: string): SettingsError => new SettingsError(`TILES_FILE cannot be used. ${why}`);

async function requireProtomapsSchema(archive: PMTiles): Promise<void> {
  const layers = vectorMetadata.safeParse(await archive.getMetadata()).data?.vector_layers ?? [];
  // Schema 3 named this field `pmap:kind`, and would be painted without roads.
  if (!layers.some(({ id, fields }) => id === 'roads' && 'kind' in fields)) {
    throw unusable('A vector archive must be a Protomaps basemap of schema 4. Make a new extract.');
  }
}

function regionOf({ minLat, minLon, maxLat, maxLon }: Header): Area {
  if (maxLon - minLon > 180) return WHOLE_WORLD;
  return areaAround({ lat: minLat, lng: minLon }, { lat: maxLat, lng: maxLon });
}

export async function openTileArchive(file: string | undefined, logger: Logger): Promise<TileSource> {
  if (!file) {
    logger.warn('TILES_FILE is not set, so maps are blank');
    return { region: WHOLE_WORLD, mime: 'image/png', read: async () => undefined, close: async () => undefined };
  }

  const archive = archiveIn(file);
  const header = await archive.getHeader().catch((error: Error) => {
    throw unusable(`It is not a PMTiles archive that can be read: ${error.message}`);
  });
  const region = regionOf(header);
  if (header.tileType === TileType.Mvt) {
    await requireProtomapsSchema(archive);
    return { region, mime: 'image/png', ...painterPool(WORKER_FILE, file) };
  }

  const mime = PICTURE_TYPES[header.tileType];
  if (!mime) throw unusable('Its tiles must be MVT, PNG, JPEG or WebP.');
  const enlarger = painterPool(WORKER_FILE, file);
  return {
    region,
    mime,
    close: enlarger.close,
    async read(tile) {
      if (tile.z > header.maxZoom) return enlarger.read(tile);
      const stored = await archive.getZxy(tile.z, tile.x, tile.y);
      return stored && new Uint8Array(stored.data);
    },
  };
}
