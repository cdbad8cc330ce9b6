import type { Point } from '@halewise/core/geo/point';
import type { Permission } from './notifications';

export interface Fix {
  point: Point;
  /** How far off it may be, in metres. It is kilometres when the person allows only an approximate location. */
  marginM: number;
}

export interface Location {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Null when the phone cannot tell in good time, such as indoors or with location switched off. */
  current(): Promise<Fix | null>;
}
