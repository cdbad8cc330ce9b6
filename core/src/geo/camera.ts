import { METRES_PER_DEGREE, wrapLongitude, type Area } from './area';
import type { Point } from './point';

/** The points of a map's height that lie under controls or a sheet. */
export interface Covered {
  top: number;
  bottom: number;
}

export interface Frame extends Covered {
  width: number;
  height: number;
}

/** The middle of the whole frame, and its scale. */
export interface Camera extends Point {
  metresPerPoint: number;
}

const MIN_CLEAR_SPAN = 56;
// Web Mercator ends here.
const MAX_LATITUDE = 85;

const clearSpan = ({ width, height, top, bottom }: Frame): number =>
  Math.max(MIN_CLEAR_SPAN, Math.min(width, height - top - bottom));
const degreesOffCentre = ({ top, bottom }: Frame, metresPerPoint: number): number =>
  (((top - bottom) / 2) * metresPerPoint) / METRES_PER_DEGREE;
const onTheMap = (lat: number): number => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));

/** The camera that fits an area into the uncovered part of a frame. */
export function cameraOn({ lat, lng, radius }: Area, frame: Frame): Camera {
  const metresPerPoint = (2 * radius) / clearSpan(frame);
  return { lat: onTheMap(lat + degreesOffCentre(frame, metresPerPoint)), lng, metresPerPoint };
}

export function areaSeenBy({ lat, lng, metresPerPoint }: Camera, frame: Frame): Area {
  return {
    lat: onTheMap(lat - degreesOffCentre(frame, metresPerPoint)),
    lng: wrapLongitude(lng),
    radius: (metresPerPoint * clearSpan(frame)) / 2,
  };
}
