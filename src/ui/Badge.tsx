import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tokens';

export type BadgeTone = Tone | 'critical' | 'neutral';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: Glyph;
  className?: string;
}

const UNTINTED = {
  critical: { ground: 'bg-critical', color: 'white' },
  neutral: { ground: 'bg-line', color: 'secondary' },
} as const;

export function Badge({ label, tone = 'accent', icon, className = '' }: BadgeProps): ReactNode {
  const isUntinted = tone === 'critical' || tone === 'neutral';
  const { ground, color } = isUntinted ? UNTINTED[tone] : { ground: TINT_CLASSES[tone], color: tone };
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-tile px-2.5 py-1 ${ground} ${className}`}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
