import type { CardDose, DoseStatus } from '@halewise/core/baby/vaccine-card';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Badge } from '@/src/ui/Badge';
import { Row } from '@/src/ui/Row';
import type { Tone } from '@/src/ui/tokens';
import type { BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { formatNearDate } from '../wording';
import { doseUrl, vaccinationOf } from './dose-records';
import { describeDose, doseName } from './wording';

const { badges } = copy.baby.vaccines;

export const DOSE_LOOKS: Record<DoseStatus, { tone: Tone; trailing?: ReactNode }> = {
  given: { tone: 'accent', trailing: <Badge icon={Check} label={badges.given} /> },
  overdue: { tone: 'caution', trailing: <Badge tone="caution" label={badges.overdue} /> },
  due: { tone: 'rose', trailing: <Badge tone="rose" label={badges.due} /> },
  later: { tone: 'blue' },
  optional: { tone: 'blue' },
  notNeeded: { tone: 'blue' },
};

export function DoseRow({ baby, dose, today }: BabyProps & { dose: CardDose; today: CalendarDate }): ReactNode {
  const isUnsent = useIsUnsent(vaccinationOf(useBabyRecords(baby.id), dose.key)?.id ?? '');
  const detail = describeDose(dose, (date) => formatNearDate(date, today));
  return (
    <Row
      icon={Syringe}
      {...DOSE_LOOKS[dose.status]}
      title={doseName(dose.key)}
      detail={joinDetails(detail, isUnsent && copy.common.waitingToSync)}
      onPress={() => router.push(doseUrl(baby.id, dose.key))}
    />
  );
}
