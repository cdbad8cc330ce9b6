import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A large number with its unit beside it. */
export function Figure({ value, unit }: { value: string; unit?: string }): ReactNode {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
      <Text variant="title">{value}</Text>
      {unit ? <Text variant="caption">{unit}</Text> : null}
    </View>
  );
}

export interface Stat {
  label: string;
  value: string;
}

/** Two or three labelled numbers side by side. */
export function Stats({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="min-w-[30%] max-w-full grow">
          <Text variant="caption">{label}</Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </View>
  );
}
