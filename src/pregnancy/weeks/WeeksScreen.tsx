import { firstDayOfWeek, gestationalAge, trimesterOf } from '@halewise/core/pregnancy/gestation';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Card } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Segments } from '@/src/ui/Segments';
import { Text } from '@/src/ui/Text';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy;
const TRIMESTERS = ([1, 2, 3] as const).map((value) => ({ value, label: words.shortTrimesters[value] }));

function Weeks({ pregnancy }: PregnancyProps): ReactNode {
  const { weeks: thisWeek } = gestationalAge(pregnancy.dueDate, useToday());
  const [trimester, setTrimester] = useState(trimesterOf(thisWeek));
  const notes = words.weekNotes.filter(([week]) => trimesterOf(week) === trimester);
  return (
    <Page overline={words.trimesters[trimester]} title={words.weekByWeek}>
      <Segments options={TRIMESTERS} value={trimester} onChange={setTrimester} />
      {notes.map(([week, baby, you]) => (
        <Card key={week}>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" variant="heading">
              {words.week(week)}
            </Text>
            {week === thisWeek ? (
              <Badge tone="rose" label={words.thisWeek} />
            ) : (
              <Text variant="caption">
                {words.checkUp.from(formatDate(firstDayOfWeek(pregnancy.dueDate, week), 'dayMonth'))}
              </Text>
            )}
          </View>
          <View className="gap-1">
            <Text color="ink">{baby}</Text>
            <Text>{you}</Text>
          </View>
        </Card>
      ))}
      <Hint>{words.weeksNote}</Hint>
    </Page>
  );
}

export const WeeksScreen = forActivePregnancy(Weeks);
