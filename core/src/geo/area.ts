import { z } from 'zod';
import { EARTH_RADIUS_M, metresBetween, point, toRadians, type Point } from './point';

/** A circle on the ground, with its radius in metres. */
export const area = point.extend({ radius: z.number().positive() });
export type Area = z.infer<typeof area>;

export const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

const FEW_STREETS_M = 300;
const ROOM_AT_THE_EDGE = 1.15;
const NOTICEABLE_SHIFT = 0.3;
const NOTICEABLE_ZOOM = 1.5;

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** A share of the way from one point to another, across the date line when that is shorter. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * share),
  };
}

/** An area that holds all the points with some room to spare, and is never smaller than a few streets. */
export function areaAround(first: Point, ...others: Point[]): Area {
  const points = [first, ...others];
  const middleOf = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middleOf(points.map(({ lat }) => lat)),
    lng: wrapLongitude(first.lng + middleOf(points.map(({ lng }) => wrapLongitude(lng - first.lng)))),
  };
  const reach = Math.max(...points.map((one) => metresBetween(centre, one)));
  return { ...centre, radius: Math.max(FEW_STREETS_M, reach * ROOM_AT_THE_EDGE) };
}

/** Whether a map has been dragged or zoomed far enough to show something else. */
export function isElsewhere(seen: Area, from: Area): boolean {
  const zoom = Math.max(seen.radius / from.radius, from.radius / seen.radius);
  return metresBetween(seen, from) > from.radius * NOTICEABLE_SHIFT || zoom > NOTICEABLE_ZOOM;
}
