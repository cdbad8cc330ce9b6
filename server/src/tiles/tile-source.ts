import type { Area } from '@halewise/core/geo/area';
import { z } from 'zod';

const MAX_ZOOM = 22;
const whole = z.coerce.number().int().min(0);

export const tileRequest = z
  .object({ theme: z.enum(['light', 'dark']), z: whole.max(MAX_ZOOM), x: whole, y: whole })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'That tile is beyond the edge of the world.');
export type TileRequest = z.infer<typeof tileRequest>;
export type TileAddress = Omit<TileRequest, 'theme'>;
export type Theme = TileRequest['theme'];

export interface TileSource {
  /** What the tiles cover. A map opens here when nothing says where the person is. */
  region: Area;
  mime: string;
  read(tile: TileRequest): Promise<Uint8Array | undefined>;
  close(): Promise<void>;
}
