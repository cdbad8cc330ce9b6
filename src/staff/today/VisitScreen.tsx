import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useAppointmentQuery } from '@/src/api/appointments';
import { DoctorAndReason } from '@/src/care/appointments/DoctorAndReason';
import { StatusBadge } from '@/src/care/appointments/StatusBadge';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatDay } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { Row } from '@/src/ui/Row';
import { VisitMoves } from './VisitMoves';

const words = copy.staff.visit;

export function VisitScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppointmentQuery(id);
  const today = useToday();

  return (
    <WhenLoaded title={words.title} query={query}>
      {(visit) => (
        <Page overline={words.title} title={visit.patientName} onRefresh={query.refetch}>
          <Rows>
            <Row
              icon={CalendarCheck}
              tone="blue"
              title={formatClockTime(visit.time)}
              detail={formatDay(visit.date, today)}
              trailing={<StatusBadge status={visit.status} />}
            />
          </Rows>
          <DoctorAndReason visit={visit} onDoctorPress={() => router.push(`/staff/doctors/${visit.doctorId}`)} />
          {visit.staffReason ? <Hint>{visit.staffReason}</Hint> : null}
          <VisitMoves visit={visit} />
        </Page>
      )}
    </WhenLoaded>
  );
}
