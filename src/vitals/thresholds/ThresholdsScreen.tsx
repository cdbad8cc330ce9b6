import { unitFor } from '@halewise/core/users/units';
import { ownLimits } from '@halewise/core/vitals/judge';
import { measure as anyMeasure, typeOfMeasure, type Measure } from '@halewise/core/vitals/measures';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { useUnits } from '@/src/store/preferences';
import { Badge } from '@/src/ui/Badge';
import { Banner } from '@/src/ui/Banner';
import { Card } from '@/src/ui/Card';
import { Icon } from '@/src/ui/Icon';
import { Page } from '@/src/ui/page/Page';
import { Text } from '@/src/ui/Text';
import { VITAL_ICONS } from '../icons';
import { usePersonToday } from '../use-person';
import { RangeBar } from './RangeBar';
import { personalLimits, setsAnyLimit } from './summary';

const words = copy.vitals.thresholds;

function MeasureCard({ measure }: { measure: Measure }): ReactNode {
  const person = usePersonToday();
  const [units] = useUnits();
  const type = typeOfMeasure(measure);
  const unit = unitFor(type, units);
  return (
    <Card onPress={() => router.push(`/thresholds/${measure}`)}>
      <View className="flex-row items-center gap-2">
        <Icon icon={VITAL_ICONS[type]} color="accent" size={18} />
        <Text variant="strong" className="flex-1">
          {words.measures[measure]} <Text variant="caption">{unit}</Text>
        </Text>
        {setsAnyLimit(personalLimits(person, measure)) && <Badge tone="blue" label={words.personal} />}
        <Icon icon={ChevronRight} color="caption" size={18} />
      </View>
      <RangeBar measure={measure} limits={ownLimits(measure, person)} unit={unit} />
    </Card>
  );
}

export function ThresholdsScreen(): ReactNode {
  const { isMaternal } = usePersonToday();
  return (
    <Page overline={copy.vitals.title} title={words.title} subtitle={words.lead}>
      {isMaternal && <Banner tone="rose" {...words.maternal} />}
      {anyMeasure.options.map((measure) => (
        <MeasureCard key={measure} measure={measure} />
      ))}
    </Page>
  );
}
