import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import type { Tone } from './tokens';

interface StepsProps {
  labels: string[];
  current: number;
  /** The first bar to fill. Leave it out for progress; give `current` for a place on a scale. */
  filledFrom?: number;
  tone?: Tone;
}

export function Steps({ labels, current, filledFrom = 0, tone = 'accent' }: StepsProps): ReactNode {
  const colors = useColors();
  return (
    <View className="flex-row gap-1.5">
      {labels.map((label, place) => {
        const isFilled = place >= filledFrom && place <= current;
        const isCurrent = place === current;
        return (
          <View key={label} aria-hidden={!isCurrent} className="shrink grow gap-1.5">
            <View className="h-1.5 rounded-full" style={{ backgroundColor: colors[isFilled ? tone : 'line'] }} />
            <Text
              variant={isCurrent ? 'label' : 'caption'}
              color={isCurrent ? tone : 'caption'}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
