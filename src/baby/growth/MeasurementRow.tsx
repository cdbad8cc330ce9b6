import type { GrowthPoint } from '@halewise/core/baby/growth-history';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import type { BabyProps } from '../for-baby';
import { formatBabyWeight, formatIn, useBabyUnits } from '../units';
import { formatSpan } from '../wording';
import { formatPercentile } from './wording';

const words = copy.baby.growth;

export function MeasurementRow({ baby, point }: BabyProps & { point: GrowthPoint }): ReactNode {
  const { entryId, date, weightKg, lengthCm, headCm, scores } = point;
  const units = useBabyUnits();
  const isUnsent = useIsUnsent(entryId ?? baby.id);
  const age = date === baby.birthDate ? words.atBirth : formatSpan(baby.birthDate, date);
  const sizes = joinDetails(
    lengthCm ? words.lengthOf(formatIn(units.length, lengthCm)) : null,
    headCm ? words.headOf(formatIn(units.length, headCm)) : null,
  );
  return (
    <Row
      title={joinDetails(
        formatBabyWeight(units.weight, weightKg),
        scores.weightForAge !== null && formatPercentile(scores.weightForAge),
      )}
      detail={sizes}
      onPress={() =>
        router.push(entryId ? `/babies/${baby.id}/measurement?entryId=${entryId}` : `/babies/${baby.id}/edit`)
      }
    >
      <Text variant="caption">
        {joinDetails(formatDate(date, 'medium'), age, isUnsent && copy.common.waitingToSync)}
      </Text>
    </Row>
  );
}
