import type { Point } from '@halewise/core/geo/point';
import { useReducedMotion } from 'react-native-reanimated';
import type { Pin } from '@/src/device/maps';
import { copy } from '@/src/i18n/copy';
import { useScheme } from '@/src/ui/theme';
import { MarkerPicture, MyPositionPicture, type MapMarker } from './markers';

export interface MapContents {
  markers?: MapMarker[];
  selectedId?: string | null;
  /** Shown as a blue dot. */
  me?: Point | null;
}

export function usePins({ markers = [], selectedId, me }: MapContents): Pin[] {
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();

  const pins = markers.map((marker): Pin => {
    const { id, point, label, glideSeconds, onPress } = marker;
    const isSelected = id === selectedId;
    return {
      key: [id, label, scheme, isSelected].join(),
      point,
      label,
      picture: <MarkerPicture marker={marker} isSelected={isSelected} />,
      level: isSelected || marker.isUrgent ? 2 : 1,
      glideSeconds: isMotionReduced ? undefined : glideSeconds,
      onPress,
    };
  });
  if (!me) return pins;
  return [{ key: scheme, point: me, label: copy.map.you, picture: <MyPositionPicture />, level: 0 }, ...pins];
}
