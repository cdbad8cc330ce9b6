import { homePressure, MIN_HOME_PRESSURE_DAYS, RAISED_AT_HOME } from '@halewise/core/vitals/home-pressure';
import { vitalLog } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { formatValues } from '@/src/alerts/wording';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useMonths } from '@/src/store/logs/hooks';
import { Card } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { Hint } from '@/src/ui/Hint';
import { Text } from '@/src/ui/Text';
import { baselineReadings } from '../drift';
import { homePressureStats } from './home-pressure-stats';

const words = copy.vitals.history;

export function HomePressureCard(): ReactNode {
  const today = useToday();
  const home = homePressure(baselineReadings(useMonths(vitalLog), 'bp', today), today);
  if (!home) return <Hint>{words.needsDays(MIN_HOME_PRESSURE_DAYS)}</Hint>;
  const limit = formatValues(RAISED_AT_HOME);
  return (
    <Card>
      <Stats stats={homePressureStats(home)} />
      <Text variant="caption" color={home.isRaised ? 'caution' : 'caption'}>
        {home.isRaised ? words.raised(limit) : words.notRaised(limit)}
      </Text>
    </Card>
  );
}
