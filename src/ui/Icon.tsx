import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { TINT_CLASSES, type Color, type Tone } from './tokens';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: Color;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Drawing, color = 'ink', size = 20, isFilled }: IconProps): ReactNode {
  const paint = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing color={paint} fill={isFilled ? paint : 'none'} size={size} />
    </View>
  );
}

/** An icon on a rounded square of its own tint. */
export function TintedIcon({ icon, tone = 'accent' }: { icon: Glyph; tone?: Tone }): ReactNode {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile ${TINT_CLASSES[tone]}`}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}
