import { localDate } from '@halewise/core/time/calendar';
import { vitalType } from '@halewise/core/vitals/measures';
import { vitalLog } from '@halewise/core/vitals/reading';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { formatWithUnit } from '@/src/alerts/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay } from '@/src/i18n/format';
import { useMonths } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { Chart } from '@/src/ui/chart/Chart';
import { ListPage } from '@/src/ui/page/ListPage';
import { ReadingRow } from '../ReadingRow';
import { lastReadings } from '../readings-by-type';

export function VitalHistoryScreen(): ReactNode {
  const type = vitalType.catch('bp').parse(useLocalSearchParams().type);
  const today = useToday();
  const readings = lastReadings(useMonths(vitalLog), type, 30);
  const points = readings.map(({ value1 }, x) => ({ x, y: value1 }));
  return (
    <ListPage
      overline={copy.vitals.title}
      title={copy.vitals.names[type]}
      items={[...readings].reverse()}
      sectionOf={({ takenAt }) => formatDay(localDate(new Date(takenAt)), today)}
      renderItem={(reading) => <ReadingRow reading={reading} title={formatWithUnit(reading)} />}
      footer={
        <Button icon={Plus} label={copy.vitals.addReading} onPress={() => router.push(`/vitals/add?type=${type}`)} />
      }
    >
      <Card>
        <Chart
          summary={copy.vitals.names[type]}
          picture={{
            xDomain: [0, 30],
            yDomain: [0, 200],
            xTicks: [],
            yTicks: [],
            lines: [{ points, color: 'accent' }],
          }}
        />
      </Card>
    </ListPage>
  );
}
