import {
  highLimitIsInclusive,
  isCriticalLimit,
  isLowLimit,
  LIMIT_NAMES,
  type LimitName,
  type Limits,
} from '@halewise/core/vitals/limits';
import { fromStandardUnit, type Measure, type VitalUnit } from '@halewise/core/vitals/measures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';
import { Text } from '@/src/ui/Text';

interface Zone {
  name: LimitName;
  figure: string;
}

/** The stretch beyond a limit, with the limit's figure under the edge where it begins. */
function OutsideZone({ name, figure }: Zone): ReactNode {
  const edge = isLowLimit(name) ? '-mr-6 self-end' : '-ml-6 self-start';
  return (
    <View className="flex-1 gap-1.5">
      <View className={`h-2.5 rounded-full bg-danger ${isCriticalLimit(name) ? 'opacity-100' : 'opacity-30'}`} />
      <Text
        variant="label"
        color={isCriticalLimit(name) ? 'danger' : 'secondary'}
        maxFontSizeMultiplier={1.2}
        className={`w-11 text-center ${edge}`}
      >
        {figure}
      </Text>
    </View>
  );
}

/** A measure's limits in order, from critically low to critically high. The zones are not to scale. */
export function RangeBar({ measure, limits, unit }: { measure: Measure; limits: Limits; unit: VitalUnit }): ReactNode {
  const zones = LIMIT_NAMES.flatMap((name): Zone[] => {
    const limit = limits[name];
    return limit === undefined ? [] : [{ name, figure: formatNumber(fromStandardUnit(limit, unit)) }];
  });
  const spoken = zones.map(
    ({ name, figure }) => `${copy.vitals.thresholds.limit(name, highLimitIsInclusive(measure))} ${figure}`,
  );
  const draw = (side: Zone[]): ReactNode => side.map((zone) => <OutsideZone key={zone.name} {...zone} />);

  return (
    <View accessible role="img" aria-label={spoken.join(', ')} className="flex-row gap-1">
      {draw(zones.filter(({ name }) => isLowLimit(name)))}
      <View className="h-2.5 flex-[2] rounded-full bg-accent" />
      {draw(zones.filter(({ name }) => !isLowLimit(name)))}
    </View>
  );
}
