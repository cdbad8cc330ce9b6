import { z } from 'zod';

export const point = z.object({
  lat: z.number().min(-90, 'A latitude is between -90 and 90.').max(90, 'A latitude is between -90 and 90.'),
  lng: z.number().min(-180, 'A longitude is between -180 and 180.').max(180, 'A longitude is between -180 and 180.'),
});
export type Point = z.infer<typeof point>;

export const EARTH_RADIUS_M = 6_371_000;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** As the crow flies, by the haversine formula. */
export function metresBetween(a: Point, b: Point): number {
  const haversine = (degrees: number): number => Math.sin(toRadians(degrees) / 2) ** 2;
  const share =
    haversine(b.lat - a.lat) + Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(share)));
}
