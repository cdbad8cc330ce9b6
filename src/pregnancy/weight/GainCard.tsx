import { advisedTotalGain, gainStanding, startingBmi, type GainStanding } from '@halewise/core/pregnancy/weight-gain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatIn, typedIn, useAdultUnits } from '@/src/baby/units';
import { copy } from '@/src/i18n/copy';
import { formatNumber, joinDetails } from '@/src/i18n/format';
import { Badge, type BadgeTone } from '@/src/ui/Badge';
import { Card, Divider } from '@/src/ui/Card';
import { Chart } from '@/src/ui/chart/Chart';
import { Figure } from '@/src/ui/Figure';
import { Text } from '@/src/ui/Text';
import type { PregnancyProps } from '../for-pregnancy';
import { formatGain, gainPicture, type Weighing } from './weight-history';

const words = copy.pregnancy.weight;
const TONES: Record<GainStanding, BadgeTone> = {
  early: 'neutral',
  below: 'caution',
  within: 'accent',
  above: 'caution',
};

export function GainCard({ pregnancy, weighings }: PregnancyProps & { weighings: Weighing[] }): ReactNode {
  const { weight: unit } = useAdultUnits();
  const { startWeightKg, expectedBabies } = pregnancy;
  const latest = weighings.at(-1);
  const bmi = startingBmi(pregnancy);
  if (!startWeightKg || !bmi || !latest) return null;

  const gainKg = latest.weightKg - startWeightKg;
  const total = advisedTotalGain(pregnancy);
  const standing = total && gainStanding(total, latest.week, gainKg);
  const advised = total && words.advised(typedIn(unit, total[0], 1), formatIn(unit, total[1]), formatNumber(bmi));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure value={formatGain(unit, gainKg)} unit={unit} />
        {standing && <Badge tone={TONES[standing]} label={words.standings[standing]} />}
      </View>
      <Chart
        picture={gainPicture(pregnancy, startWeightKg, weighings, unit)}
        summary={words.chartSummary(`${formatGain(unit, gainKg)} ${unit}`)}
      />
      <Divider />
      <View className="gap-1">
        <Text>{standing ? words.advice[standing] : words.noRange}</Text>
        {advised ? (
          <Text variant="caption">{joinDetails(advised, expectedBabies === 2 && words.withTwins, words.credit)}</Text>
        ) : null}
      </View>
    </Card>
  );
}
