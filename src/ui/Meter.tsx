import type { ReactNode } from 'react';
import { View } from 'react-native';

/** How far a long piece of work has come, from 0 to 1. */
export function Meter({ label, progress }: { label: string; progress: number }): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
