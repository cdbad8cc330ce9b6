import { join } from 'node:path';
import { painterPool } from '@halewise/server/tiles/painter-pool';
import type { TileSource } from '@halewise/server/tiles/tile-source';
import { TOWN_CENTRE } from './centre';

/** Montevideo's streets, through the server's own painter. */
export function demoTownTiles(): TileSource {
  return { region: { ...TOWN_CENTRE, radius: 2000 }, mime: 'image/png', ...painterPool(join(__dirname, 'worker.ts')) };
}
