import { fromStandardUnit } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '@/src/alerts/LevelBadge';
import { formatValues, formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Card } from '@/src/ui/Card';
import { Figure } from '@/src/ui/Figure';
import { Text } from '@/src/ui/Text';
import { contextOf } from './reading-context';

const words = copy.vitals.reading;

function LimitCrossed({ reading: { crossed, unit } }: { reading: Reading }): ReactNode {
  if (!crossed) return null;
  const limit = formatWithUnit({ value1: fromStandardUnit(crossed.limit, unit), unit });
  return <Text>{words.crossed(copy.vitals.thresholds.measures[crossed.measure], crossed.direction, limit)}</Text>;
}

export function ReadingCard({ reading }: { reading: Reading }): ReactNode {
  const isUnsent = useIsUnsent(reading.id);
  const details = joinDetails(
    ...contextOf(reading),
    reading.isBackdated && words.enteredLater,
    isUnsent && words.unsent,
  );
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Figure value={formatValues(reading)} unit={reading.unit} />
          <LevelBadge reading={reading} />
        </View>
        {details ? <Text variant="caption">{details}</Text> : null}
      </View>
      <LimitCrossed reading={reading} />
      {reading.note ? <Text color="ink">{reading.note}</Text> : null}
    </Card>
  );
}
