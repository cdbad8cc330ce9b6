import type { Point } from '@halewise/core/geo/point';
import type { Permission } from './notifications';

export interface Location {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null when the phone cannot tell in good time, such as indoors or with location switched off. */
  current(): Promise<Point | null>;
}
