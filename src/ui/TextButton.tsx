import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text, type TextColor } from './Text';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: TextColor;
  spokenLabel?: string;
}

/** A link-like action. It takes a line's room, and a thumb's to press. */
export function TextButton({ label, onPress, color = 'accent', spokenLabel }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 max-w-full justify-center py-3 active:opacity-60"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
