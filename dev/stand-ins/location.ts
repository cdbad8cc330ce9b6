import type { Location } from '@/src/device/location';

export type LocationStandIn = Location;

export function locationStandIn(): LocationStandIn {
  return {};
}
