import { measuresOf } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '@/src/alerts/LevelBadge';
import { formatValues } from '@/src/alerts/wording';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { Card, Divider } from '@/src/ui/Card';
import { Chart } from '@/src/ui/chart/Chart';
import { Figure, Stats } from '@/src/ui/Figure';
import { Text } from '@/src/ui/Text';
import { pointOf, type VitalHistory } from './vital-history';

const words = copy.vitals.history;
const FIGURES = ['lowest', 'average', 'highest'] as const;

function nearestTo(time: number, readings: readonly Reading[]): Reading {
  const distance = ({ takenAt }: Reading): number => Math.abs(Date.parse(takenAt) - time);
  return readings.reduce((nearest, reading) => (distance(reading) < distance(nearest) ? reading : nearest));
}

function UsualKey(): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-3 w-5 rounded bg-accent-tint" />
      <Text variant="caption">{words.usual}</Text>
    </View>
  );
}

/** The chart, headed by the latest reading or by the one under the person's finger. */
export function ChartCard({ history }: { history: VitalHistory }): ReactNode {
  const { type, unit, latest, drawn, summary, picture } = history;
  const now = useNow();
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const shown = touchedAt === null ? latest : nearestTo(touchedAt, drawn);
  const color = shown.alertLevel === 'none' ? ('ink' as const) : ('danger' as const);
  const marks = [
    ...(picture.marks ?? []),
    ...measuresOf(type).map((measure) => ({ ...pointOf(shown, measure, unit), color })),
  ];

  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Figure value={formatValues(shown)} unit={shown.unit} />
          <LevelBadge reading={shown} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption">{formatMoment(shown.takenAt, now)}</Text>
          {history.knowsUsual && <UsualKey />}
        </View>
      </View>
      <Chart
        picture={{ ...picture, marks }}
        summary={words.chart(copy.vitals.names[type], formatValues(summary.lowest), formatValues(summary.highest))}
        onTouch={setTouchedAt}
      />
      <Divider />
      <Stats stats={FIGURES.map((figure) => ({ label: words[figure], value: formatValues(summary[figure]) }))} />
    </Card>
  );
}
