import type { TileSource } from '@halewise/server/tiles/tile-source';

export function demoTownTiles(): TileSource {
  return { close: () => Promise.resolve() };
}
