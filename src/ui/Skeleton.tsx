import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Rows } from './Card';

export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={copy.common.loading}>
      <Rows>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="flex-row items-center gap-3 py-3">
            <View className="h-11 w-11 rounded-tile bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-line" />
              <View className="h-3 w-2/5 rounded-full bg-line" />
            </View>
          </View>
        ))}
      </Rows>
    </View>
  );
}
