import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { formatClockTime } from '@/src/i18n/format';
import { Text } from '@/src/ui/Text';

const LOOKS = {
  open: { classes: 'border-line bg-card', color: 'ink' },
  chosen: { classes: 'border-action bg-action', color: 'on-action' },
  held: { classes: 'border-caution-tint bg-caution-tint', color: 'caution' },
  booked: { classes: 'border-blue-tint bg-blue-tint', color: 'blue' },
  blocked: { classes: 'border-line bg-line', color: 'secondary' },
} as const;

interface TimeButtonProps {
  time: string;
  look: keyof typeof LOOKS;
  role: 'radio' | 'button';
  /** A word under the time. */
  note?: string;
  onPress(): void;
}

export function TimeButton({ time, look, role, note, onPress }: TimeButtonProps): ReactNode {
  const { classes, color } = LOOKS[look];
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? look === 'chosen' : undefined}
      onPress={() => onPress()}
      className={`min-h-11 grow items-center justify-center rounded-tile border py-1.5 active:opacity-70 ${classes}`}
    >
      <Text variant="strong" color={color} className="text-center" maxFontSizeMultiplier={1.6}>
        {formatClockTime(time)}
      </Text>
      {note ? (
        <Text variant="caption" color={look === 'open' ? 'caption' : color} maxFontSizeMultiplier={1.6}>
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
}
