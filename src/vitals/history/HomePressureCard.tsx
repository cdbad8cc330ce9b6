import { homePressure, MIN_HOME_PRESSURE_DAYS } from '@halewise/core/vitals/home-pressure';
import { vitalLog } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useMonths } from '@/src/store/logs/hooks';
import { Card } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { Hint } from '@/src/ui/Hint';
import { Text } from '@/src/ui/Text';
import { baselineReadings } from '../drift';
import { homePressureStats, homePressureVerdict } from './home-pressure-wording';

export function HomePressureCard(): ReactNode {
  const today = useToday();
  const home = homePressure(baselineReadings(useMonths(vitalLog), 'bp', today), today);
  if (!home) return <Hint>{copy.vitals.history.needsDays(MIN_HOME_PRESSURE_DAYS)}</Hint>;
  return (
    <Card>
      <Stats stats={homePressureStats(home)} />
      <Text variant="caption" color={home.isRaised ? 'caution' : 'caption'}>
        {homePressureVerdict(home)}
      </Text>
    </Card>
  );
}
