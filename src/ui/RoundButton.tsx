import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from './Icon';

interface RoundButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  /** Marks something new behind the button. Say it in the label too. */
  hasDot?: boolean;
}

export function RoundButton({ icon, label, onPress, hasDot }: RoundButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full border border-line bg-card active:opacity-70"
    >
      <Icon icon={icon} />
      {hasDot && <View className="absolute right-0 top-0 h-3 w-3 rounded-full border-2 border-page bg-danger" />}
    </Pressable>
  );
}
