import type { HospitalRecord } from '@halewise/core/records/record';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatMoney, joinDetails } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const { badges } = copy.records;

export const RECORD_LOOKS = {
  lab_report: { icon: FlaskConical, tone: 'blue' },
  invoice: { icon: Receipt, tone: 'caution' },
  withdrawn: { icon: FileX, tone: 'rose' },
} as const;

/** What an invoice asks for. A withdrawn one asks for nothing. */
export function amountOf({ amount, currency, withdrawnAt }: HospitalRecord): string | null {
  return amount !== null && currency && !withdrawnAt ? formatMoney(amount, currency) : null;
}

export function PaymentBadge({ paid }: Pick<HospitalRecord, 'paid'>): ReactNode {
  return paid ? <Badge icon={Check} label={badges.paid} /> : <Badge tone="caution" label={badges.unpaid} />;
}

function badgeOf(record: HospitalRecord, isNew: boolean): ReactNode {
  if (record.withdrawnAt) return <Badge tone="neutral" label={badges.withdrawn} />;
  if (isNew) return <Badge label={badges.new} />;
  return record.type === 'invoice' && <PaymentBadge paid={record.paid} />;
}

interface RecordRowProps {
  record: HospitalRecord;
  /** The facility for a patient, and the patient for staff. */
  otherParty: string;
  isNew?: boolean;
  onPress(): void;
}

export function RecordRow({ record, otherParty, isNew = false, onPress }: RecordRowProps): ReactNode {
  const amount = amountOf(record);
  return (
    <Row
      {...RECORD_LOOKS[record.withdrawnAt ? 'withdrawn' : record.type]}
      title={record.title}
      titleColor={record.withdrawnAt ? 'caption' : 'ink'}
      detail={joinDetails(otherParty, formatDate(record.issuedAt, 'short'))}
      trailing={badgeOf(record, isNew)}
      onPress={onPress}
    >
      {amount && (
        <Text variant="label" color="ink">
          {amount}
        </Text>
      )}
    </Row>
  );
}
