import { z } from 'zod';
import { pageQuery } from '../contracts/page';
import { point } from '../geo/point';

const NEARBY_M = 25_000;

/** A toilet this close to a new pin may be the same one. */
export const SAME_PLACE_M = 25;

export const toiletFilter = z.enum(['free', 'accessible', 'openToAll', 'babyChanging']);
export type ToiletFilter = z.infer<typeof toiletFilter>;

const isWanted = z.stringbool().optional();

export const toiletSearch = z.object({
  lat: z.coerce.number().pipe(point.shape.lat),
  lng: z.coerce.number().pipe(point.shape.lng),
  radius: z.coerce.number().positive().default(NEARBY_M),
  limit: pageQuery.shape.limit,
  free: isWanted,
  accessible: isWanted,
  babyChanging: isWanted,
  openToAll: isWanted,
});
export type ToiletSearch = z.infer<typeof toiletSearch>;
