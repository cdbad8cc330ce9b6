import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { TintedIcon, type Glyph } from './Icon';
import { Text } from './Text';
import type { Tone } from './tokens';

interface EmptyProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** What belongs here. */
  message: string;
  /** The button that adds it. */
  action?: ButtonProps;
}

export function Empty({ icon, tone, title, message, action }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-3 rounded-card border border-line bg-card px-6 py-8">
      <TintedIcon icon={icon} tone={tone} />
      <View className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center">{message}</Text>
      </View>
      {action && <Button size="small" className="mt-1" {...action} />}
    </View>
  );
}
