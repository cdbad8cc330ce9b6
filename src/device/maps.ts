import type { Area } from '@halewise/core/geo/area';
import type { Covered } from '@halewise/core/geo/camera';
import type { Point } from '@halewise/core/geo/point';
import type { ComponentType, ReactNode } from 'react';

export interface Pin {
  /** It changes with the picture, because Android draws a marker once, as a bitmap. */
  key: string;
  point: Point;
  label: string;
  picture: ReactNode;
  /** Higher pins are drawn over lower ones. */
  level: number;
  /** How long the pin takes to reach a new point. Without it, the pin jumps. */
  glideSeconds?: number;
  onPress?(): void;
}

export interface MapSurfaceProps {
  /** With `{z}`, `{x}` and `{y}` in it. */
  tileUrl: string;
  area: Area;
  covered: Covered;
  pins: Pin[];
  isInteractive: boolean;
  /** How long the map takes to reach a new area. */
  moveMs: number;
  /** Reports what is in view each time that the map comes to rest. */
  onSettle(area: Area): void;
}

export interface Maps {
  /** Fills its parent. Null where a map cannot be shown: an Android build without a Google key. */
  Surface: ComponentType<MapSurfaceProps> | null;
}
