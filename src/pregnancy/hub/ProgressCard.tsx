import { gestationalAge, shareOfTerm } from '@halewise/core/pregnancy/gestation';
import { daysBetween, type CalendarDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Card } from '@/src/ui/Card';
import { Ring } from '@/src/ui/Ring';
import { Text } from '@/src/ui/Text';
import { useIsLargeText } from '@/src/ui/use-is-large-text';
import { useIsNarrow } from '@/src/ui/use-is-narrow';
import type { PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy;

function describeWait(days: number): string {
  if (days === 0) return words.dueToday;
  return days > 0 ? words.daysToGo(days) : words.daysPast(-days);
}

export function ProgressCard({ pregnancy, today }: PregnancyProps & { today: CalendarDate }): ReactNode {
  const { id, dueDate, scanDueDate } = pregnancy;
  const age = gestationalAge(dueDate, today);
  const isUnsent = useIsUnsent(id);
  const isNarrow = useIsNarrow();
  const wordsWidth = useIsLargeText() ? 'basis-full' : 'basis-28';
  return (
    <Card className="flex-row flex-wrap items-center gap-x-4">
      <View accessible role="img" aria-label={words.weekAndDay(age)}>
        <Ring tone="rose" size={isNarrow ? 100 : 112} progress={shareOfTerm(dueDate, today)}>
          <Text variant="caption" maxFontSizeMultiplier={1.1}>
            {words.weekLabel}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {age.weeks}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.1}>
            {words.day(age.days)}
          </Text>
        </Ring>
      </View>
      <View className={`shrink grow gap-0.5 ${wordsWidth}`}>
        <Text variant="caption">{scanDueDate ? words.dueDateByScan : words.dueDate}</Text>
        <Text variant="heading">{formatDate(dueDate, isNarrow ? 'medium' : 'full')}</Text>
        <Text>{describeWait(daysBetween(today, dueDate))}</Text>
        {isUnsent && <Text variant="caption">{copy.common.waitingToSync}</Text>}
      </View>
    </Card>
  );
}
