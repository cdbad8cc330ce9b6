import type { PositionHandler, Tracking } from '@/src/device/tracking';
import { signal, type Signal } from './signal';

export interface TrackingStandIn extends Tracking {
  isRunning: Signal<boolean>;
  /** Hands the app a position, as a phone would while tracking runs, and waits for it to be dealt with. */
  report: PositionHandler;
}

export function trackingStandIn(): TrackingStandIn {
  const isRunning = signal(false);
  let handler: PositionHandler | undefined;
  return {
    isRunning,
    start: async () => isRunning.set(true),
    stop: async () => isRunning.set(false),
    onPosition(newHandler) {
      handler = newHandler;
    },
    async report(position) {
      if (isRunning.get()) await handler?.(position);
    },
  };
}
