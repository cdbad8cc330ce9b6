import type { Point } from '@halewise/core/geo/point';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import { useColors } from '@/src/ui/theme';

export interface MapMarker {
  id: string;
  point: Point;
  /** What a screen reader says. */
  label: string;
  /** An icon, or the number of things in a cluster. */
  face: Glyph | number;
  /** Red, for an ambulance or the person who waits for it. */
  isUrgent?: boolean;
  /** Makes a moving marker travel to each new point in this many whole seconds. */
  glideSeconds?: number;
  onPress?(): void;
}

const MAX_COUNT_SHOWN = 99;

export function MarkerPicture({ marker, isSelected }: { marker: MapMarker; isSelected: boolean }): ReactNode {
  const { face, isUrgent } = marker;
  const { shadow } = useColors();
  const isLarge = isSelected || isUrgent;
  const calmGround = isSelected ? 'bg-action' : 'bg-accent';
  const color = isUrgent ? 'white' : 'on-action';
  return (
    <View aria-hidden className="p-1.5">
      <View
        className={`items-center justify-center rounded-full border-[3px] border-card ${isLarge ? 'h-12 w-12' : 'h-9 w-9'} ${isUrgent ? 'bg-critical' : calmGround}`}
        style={{ boxShadow: `0 2px 4px ${shadow}` }}
      >
        {typeof face === 'number' ? (
          <Text variant="label" color={color} allowFontScaling={false}>
            {face > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : face}
          </Text>
        ) : (
          <Icon icon={face} color={color} size={isLarge ? 21 : 16} />
        )}
      </View>
    </View>
  );
}

export function MyPositionPicture(): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-blue opacity-20" />
      <View className="h-5 w-5 rounded-full border-[3px] border-card bg-blue" />
    </View>
  );
}
