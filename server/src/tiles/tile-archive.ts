import type { Logger } from 'pino';
import type { TileSource } from './tile-source';

export function openTileArchive(file: string | undefined, logger: Logger): Promise<TileSource> {
  if (!file) logger.warn('TILES_FILE is not set, so maps are blank');
  return Promise.resolve({ close: () => Promise.resolve() });
}
