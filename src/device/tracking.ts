import type { Position } from '@halewise/core/ambulance/dispatch';

export type PositionHandler = (position: Position) => Promise<void>;

/** Follows the phone while it is locked or the app is behind. It needs the permission that `Location` asks for. */
export interface Tracking {
  /** Call it while the app is in front. It throws when location is refused, and is harmless to call again. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Sets what is done with a position, about every 5 s. The phone keeps the app awake until that has finished. */
  onPosition(handler: PositionHandler): void;
}
