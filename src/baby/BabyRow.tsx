import { vaccineCard } from '@halewise/core/baby/vaccine-card';
import { router } from 'expo-router';
import BabyIcon from 'lucide-react-native/icons/baby';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Row } from '@/src/ui/Row';
import type { BabyProps } from './for-baby';
import { useBabyRecords } from './select';
import { describeOwed } from './vaccines/wording';
import { describeAge } from './wording';

export function BabyRow({ baby }: BabyProps): ReactNode {
  const today = useToday();
  const records = useBabyRecords(baby.id);
  const isUnsent = useIsUnsent(baby.id);
  const detail = baby.isQuiet
    ? copy.baby.report.born(formatDate(baby.birthDate))
    : joinDetails(describeAge(baby, today), describeOwed(vaccineCard(baby.birthDate, records, today)));
  return (
    <Row
      icon={BabyIcon}
      tone="rose"
      title={baby.shownName}
      detail={joinDetails(detail, isUnsent && copy.common.waitingToSync)}
      onPress={() => router.push(`/babies/${baby.id}`)}
    />
  );
}
