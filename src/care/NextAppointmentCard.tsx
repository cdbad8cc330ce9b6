import { isUpcoming } from '@halewise/core/care/appointment-rules';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useKnownVisits } from './appointments/known-visits';
import { StatusBadge } from './appointments/StatusBadge';
import { formatSoon } from './visit-time';

const words = copy.care.appointments;

export function NextAppointmentCard(): ReactNode {
  const visits = useKnownVisits();
  const now = useNow();
  const next = visits.find((visit) => isUpcoming(visit, now));

  if (!next) return null;
  return (
    <>
      <SectionLabel
        title={words.next}
        action={{ label: copy.common.seeAll, onPress: () => router.push('/appointments') }}
      />
      <Rows>
        <Row
          icon={CalendarCheck}
          tone="blue"
          title={formatSoon(next, localDate(now))}
          detail={next.doctorName}
          trailing={<StatusBadge status={next.status} />}
          onPress={() => router.push(`/appointments/${next.id}`)}
        >
          <Text variant="caption">{next.facility.name}</Text>
        </Row>
      </Rows>
    </>
  );
}
