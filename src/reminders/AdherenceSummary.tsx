import { ADHERENCE_DAYS, type Adherence } from '@halewise/core/reminders/adherence';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Ring } from '@/src/ui/Ring';
import { Text } from '@/src/ui/Text';
import { useIsLargeText } from '@/src/ui/use-is-large-text';

const words = copy.reminders.adherence;

export function AdherenceSummary({ adherence }: { adherence: Adherence }): ReactNode {
  const { percent } = adherence;
  const wordsWidth = useIsLargeText() ? 'basis-full' : 'basis-28';
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <Ring size={68} progress={(percent ?? 0) / 100}>
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {words.percent(percent)}
        </Text>
      </Ring>
      <View className={`shrink grow ${wordsWidth}`}>
        <Text variant="strong">{words.title(ADHERENCE_DAYS)}</Text>
        <Text variant="caption">{percent === null ? words.none : words.counts(adherence)}</Text>
      </View>
    </View>
  );
}
