import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import type { TileRequest, TileSource } from './tile-source';

const CACHE_BYTES = 64 * 1024 * 1024;
const MAX_WAITING = 512;
const MAX_THREADS = 4;
const IDLE_THREAD_MS = 10 * MINUTE_MS;

/**
 * Runs a module's `paint(tile)` on other threads, and keeps the most recently used pictures.
 * No thread starts, and the module is not loaded, until a tile is asked for.
 */
export function painterPool(workerFile: string, workerData?: unknown): Pick<TileSource, 'read' | 'close'> {
  const pool = new Piscina<TileRequest, Uint8Array | undefined>({
    filename: workerFile,
    name: 'paint',
    workerData,
    execArgv: ['--require', 'tsx/cjs'],
    minThreads: 0,
    // Half of the cores are left for everything else.
    maxThreads: Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 2)),
    idleTimeout: IDLE_THREAD_MS,
    recordTiming: false,
  });
  const cache = new LRUCache<string, Uint8Array, TileRequest>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (image) => image.byteLength,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: tile }) {
      if (pool.queueSize >= MAX_WAITING) throw new Refusal(503, 'busy', 'The map is busy. Try again in a moment.');
      return pool.run(tile);
    },
  });

  return {
    read: (tile) => cache.fetch(`${tile.theme}/${tile.z}/${tile.x}/${tile.y}`, { context: tile }),
    close: () => pool.destroy(),
  };
}
