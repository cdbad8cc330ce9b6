import type { Point } from '@halewise/core/geo/point';
import type { Location } from '@/src/device/location';
import type { Permission } from '@/src/device/notifications';
import { TOWN_CENTRE } from '../town/centre';
import { signal, type Signal } from './signal';

export interface LocationStandIn extends Location {
  /** While it is undetermined, asking grants it. */
  access: Signal<Permission>;
  /** Null is a phone that cannot get a fix. */
  position: Signal<Point | null>;
  marginM: Signal<number>;
}

/** A phone in the middle of the demo town that has been allowed to say so. */
export function locationStandIn(): LocationStandIn {
  const access = signal<Permission>('granted');
  const position = signal<Point | null>(TOWN_CENTRE);
  const marginM = signal(10);
  return {
    access,
    position,
    marginM,
    permission: async () => access.get(),
    async askPermission() {
      if (access.get() === 'undetermined') access.set('granted');
      return access.get();
    },
    async current() {
      const point = position.get();
      return point && access.get() === 'granted' ? { point, marginM: marginM.get() } : null;
    },
  };
}
