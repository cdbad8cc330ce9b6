import { plot, type Indicator } from '@halewise/core/baby/growth';
import type { GrowthPoint } from '@halewise/core/baby/growth-history';
import { scoreStanding } from '@halewise/core/baby/growth-notices';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Card, Divider } from '@/src/ui/Card';
import { Chart } from '@/src/ui/chart/Chart';
import { Empty } from '@/src/ui/Empty';
import { Figure } from '@/src/ui/Figure';
import { Text } from '@/src/ui/Text';
import type { BabyProps } from '../for-baby';
import { formatBabyWeight, typedIn, useBabyUnits, type BodyUnits } from '../units';
import { growthPicture, isWeight } from './growth-picture';
import { creditFor, describeCurve, formatPercentile } from './wording';

const words = copy.baby.growth;

function figureOf(
  indicator: Indicator,
  metric: number,
  { weight, length }: BodyUnits,
): { value: string; unit?: string } {
  if (!isWeight(indicator)) return { value: typedIn(length, metric, 1), unit: length };
  return weight === 'lb'
    ? { value: formatBabyWeight(weight, metric) }
    : { value: typedIn(weight, metric, 3), unit: weight };
}

interface GrowthChartCardProps extends BabyProps {
  history: GrowthPoint[];
  indicator: Indicator;
  hasNotice: boolean;
}

export function GrowthChartCard({ baby, history, indicator, hasNotice }: GrowthChartCardProps): ReactNode {
  const units = useBabyUnits();
  const measured = history.filter((point) => plot(indicator, point));
  const latest = measured.at(-1);
  const plotted = latest && plot(indicator, latest);
  if (!plotted) {
    const add = { label: words.form.add, onPress: () => router.push(`/babies/${baby.id}/measurement`) };
    return <Empty icon={Ruler} tone="rose" {...words.empty} action={add} />;
  }

  const z = latest.scores[indicator];
  const figure = figureOf(indicator, plotted.value, units);
  const credit = creditFor(baby, latest);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure {...figure} />
        {z !== null && (
          <Badge label={formatPercentile(z)} tone={scoreStanding(indicator, z) === 'usual' ? 'accent' : 'caution'} />
        )}
      </View>
      <Chart
        height={220}
        picture={growthPicture(baby, history, indicator, units)}
        summary={words.chartSummary(words.indicators[indicator], joinDetails(figure.value, figure.unit))}
      />
      <Divider />
      <View>
        <Text>{describeCurve(baby, measured, indicator, hasNotice)}</Text>
        {credit ? <Text variant="caption">{credit}</Text> : null}
      </View>
    </Card>
  );
}
