import type { Maps } from '@/src/device/maps';

export type MapsStandIn = Maps;

export function mapsStandIn(): MapsStandIn {
  return {};
}
