import type { CheckAnswers, CheckScore } from '@halewise/core/vitals/combined-check';
import type { VitalType } from '@halewise/core/vitals/measures';
import { NEWS2_PARTS, type News2Band, type News2Part } from '@halewise/core/vitals/news2';
import type { Reading } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { Card, Divider } from '@/src/ui/Card';
import { Figure } from '@/src/ui/Figure';
import { Steps } from '@/src/ui/Steps';
import { Text } from '@/src/ui/Text';
import type { Tone } from '@/src/ui/tokens';
import { useIsLargeText } from '@/src/ui/use-is-large-text';

const words = copy.vitals.check;

const VITAL_OF = { resp: 'resp', spo2: 'spo2', systolic: 'bp', pulse: 'hr', tempC: 'temp' } satisfies Record<
  string,
  VitalType
>;

const BANDS: Record<News2Band, { place: number; tone: Tone }> = {
  low: { place: 0, tone: 'accent' },
  'low-medium': { place: 0, tone: 'caution' },
  medium: { place: 1, tone: 'caution' },
  high: { place: 2, tone: 'danger' },
};

interface ScoreCardProps {
  score: CheckScore;
  readings: Reading[];
  answers: CheckAnswers;
}

function describePart(part: News2Part, { readings, answers }: ScoreCardProps): [name: string, value: string] {
  if (part === 'onOxygen') return [words.parts.onOxygen, answers.onOxygen ? copy.common.yes : copy.common.no];
  if (part === 'alert') return [words.parts.alert, answers.alert ? words.isAlert : words.isConfused];
  const reading = readings.find(({ type }) => type === VITAL_OF[part]);
  return [copy.vitals.names[VITAL_OF[part]], reading ? formatWithUnit(reading) : ''];
}

/** The total, its band, and each part's points. A partial set shows no band, which could falsely reassure. */
export function ScoreCard(props: ScoreCardProps): ReactNode {
  const { total, band, points, isPartial } = props.score;
  const { place, tone } = BANDS[band];
  const nameWidth = useIsLargeText() ? 'basis-48' : 'basis-28';
  return (
    <Card>
      <Figure value={words.total(total, isPartial)} unit={words.pointsUnit(total)} />
      {!isPartial && <Steps labels={words.bands} current={place} filledFrom={place} tone={tone} />}
      <Divider />
      {NEWS2_PARTS.map((part) => {
        const [name, value] = describePart(part, props);
        const scored = points[part];
        return (
          <View key={part} accessible className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="strong" className={`shrink grow ${nameWidth}`}>
              {name} <Text variant="caption">{value}</Text>
            </Text>
            <Text variant={scored ? 'label' : 'caption'} color={scored ? 'danger' : 'caption'}>
              {scored === null ? words.notMeasured : words.points(scored)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
