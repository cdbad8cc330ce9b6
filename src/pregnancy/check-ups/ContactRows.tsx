import type { CheckUp } from '@halewise/core/pregnancy/check-up';
import type { ContactStatus } from '@halewise/core/pregnancy/contacts';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Badge } from '@/src/ui/Badge';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { Tick } from '@/src/ui/Tick';

const { badges, wasFor } = copy.pregnancy.checkUp;

const BADGES: Partial<Record<ContactStatus, ReactNode>> = {
  next: <Badge tone="rose" label={badges.next} />,
  overdue: <Badge tone="caution" label={badges.overdue} />,
  missed: <Badge tone="neutral" label={badges.missed} />,
};

interface ContactRowProps {
  title: string;
  detail: string;
  onPress?(): void;
}

export function PlannedRow({ status, ...row }: ContactRowProps & { status: ContactStatus }): ReactNode {
  return <Row {...row} leading={<Tick isDone={false} />} trailing={BADGES[status]} />;
}

interface LoggedRowProps extends ContactRowProps, Pick<CheckUp, 'id' | 'notes'> {
  purpose?: string;
}

export function LoggedRow({ id, notes, purpose, detail, ...row }: LoggedRowProps): ReactNode {
  const isUnsent = useIsUnsent(id);
  return (
    <Row
      {...row}
      leading={<Tick isDone />}
      detail={joinDetails(detail || copy.common.done, isUnsent && copy.common.waitingToSync)}
    >
      {purpose ? <Text variant="caption">{wasFor(purpose)}</Text> : null}
      {notes ? (
        <Text variant="caption" color="ink" numberOfLines={3}>
          {notes}
        </Text>
      ) : null}
    </Row>
  );
}
