import type { Area } from '@halewise/core/geo/area';
import { formatCoordinates } from '@halewise/core/geo/coordinates';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Maps, MapSurfaceProps } from '@/src/device/maps';
import { signal } from './signal';

export interface MapsStandIn extends Maps {
  /** As if a finger had moved the open maps there. */
  dragTo(area: Area): void;
}

/** A map without a picture. Each pin is labelled, and its accessibility value says where it is. */
export function mapsStandIn(): MapsStandIn {
  const dragged = signal<Area | null>(null);

  function Surface({ pins, onSettle }: MapSurfaceProps): ReactNode {
    useEffect(() => dragged.watch((area) => area && onSettle(area)), [onSettle]);
    return (
      <View testID="map">
        {pins.map(({ key, label, point, picture, onPress }) => (
          <Pressable
            key={key}
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            aria-valuetext={formatCoordinates(point)}
            onPress={onPress}
          >
            {picture}
          </Pressable>
        ))}
      </View>
    );
  }

  return { Surface, dragTo: dragged.set };
}
