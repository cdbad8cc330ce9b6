import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import { PMTiles } from 'pmtiles';

/** Reads only the bytes that it needs, so an archive may be larger than memory. */
export function archiveIn(file: string): PMTiles {
  return new PMTiles({
    getKey: () => file,
    getBytes: async (start, length) => ({
      data: await arrayBuffer(createReadStream(file, { start, end: start + length - 1 })),
    }),
  });
}
