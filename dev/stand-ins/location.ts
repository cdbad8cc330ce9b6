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
}

/** A phone in the middle of the demo town that has been allowed to say so. */
export function locationStandIn(): LocationStandIn {
  const access = signal<Permission>('granted');
  const position = signal<Point | null>(TOWN_CENTRE);
  return {
    access,
    position,
    permission: async () => access.get(),
    async askPermission() {
      if (access.get() === 'undetermined') access.set('granted');
      return access.get();
    },
    current: async () => (access.get() === 'granted' ? position.get() : null),
  };
}
