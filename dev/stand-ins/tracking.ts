import type { Tracking } from '@/src/device/tracking';

export type TrackingStandIn = Tracking;

export function trackingStandIn(): TrackingStandIn {
  return {};
}
