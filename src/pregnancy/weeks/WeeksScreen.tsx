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
import { Row } from '@/src/ui/Row';
import { Segments } from '@/src/ui/Segments';
import { Text } from '@/src/ui/Text';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { WeekRing } from './WeekRing';

const words = copy.pregnancy;
const TRIMESTERS = ([1, 2, 3] as const).map((value) => ({ value, label: words.shortTrimesters[value] }));

function Weeks({ pregnancy: { dueDate } }: PregnancyProps): ReactNode {
  const { weeks: thisWeek } = gestationalAge(dueDate, useToday());
  const [trimester, setTrimester] = useState(trimesterOf(thisWeek));
  const notes = words.weekNotes.filter(([week]) => trimesterOf(week) === trimester);
  return (
    <Page overline={words.trimesters[trimester]} title={words.weekByWeek}>
      <Segments options={TRIMESTERS} value={trimester} onChange={setTrimester} />
      {notes.map(([week, baby, you]) => (
        <Card key={week}>
          <View className="-my-3">
            <Row
              leading={<WeekRing dueDate={dueDate} on={firstDayOfWeek(dueDate, week)} />}
              title={words.week(week)}
              detail={words.weekFrom(formatDate(firstDayOfWeek(dueDate, week), 'dayMonth'))}
              trailing={week === thisWeek && <Badge tone="rose" label={words.thisWeek} />}
            />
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
