import type { CardDose } from '@halewise/core/baby/vaccine-card';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { DOSE_LOOKS } from './DoseRow';
import { describeDose, groupOf } from './wording';

const { purposes, doseNotes } = copy.baby.vaccines;

/** Where a dose on WHO's schedule stands, and what it is for. */
export function ScheduledDoseCard({ dose }: { dose: CardDose }): ReactNode {
  if (!dose.scheduled) return null;
  return (
    <Rows>
      <Row icon={Syringe} {...DOSE_LOOKS[dose.status]} title={groupOf(dose)} detail={describeDose(dose, formatDate)} />
      <Text className="py-3">
        {purposes[dose.scheduled.vaccine]} {doseNotes[dose.key]}
      </Text>
    </Rows>
  );
}
