import type { Appointment } from '@halewise/core/care/appointment';
import { addDays, daysBetween } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hospital from 'lucide-react-native/icons/hospital';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { SignInAgainNotice } from '@/src/accounts/SignInAgainNotice';
import { useAppointmentRequestsInfiniteQuery, useVisitsOnInfiniteQuery } from '@/src/api/appointments';
import { useWorkplaceQuery } from '@/src/api/workplace';
import { KEPT_FRESH } from '@/src/care/appointments/polling';
import { StatusBadge } from '@/src/care/appointments/StatusBadge';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { CLOCK_HAS_AM_PM, formatClockTime } from '@/src/i18n/format';
import { Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { SettingsButton } from '@/src/ui/SettingsButton';
import { Text } from '@/src/ui/Text';
import { useIsLargeText } from '@/src/ui/use-is-large-text';
import { DayStepper } from './DayStepper';
import { SoonestRequest } from './SoonestRequest';

const words = copy.staff.today;

function VisitRow({ visit }: { visit: Appointment }): ReactNode {
  const isLargeText = useIsLargeText();
  const time = (
    <Text variant="strong" className={CLOCK_HAS_AM_PM ? 'min-w-[70px]' : 'min-w-11'}>
      {formatClockTime(visit.time)}
    </Text>
  );
  return (
    <Row
      leading={!isLargeText && time}
      title={visit.patientName}
      detail={visit.doctorName}
      trailing={<StatusBadge status={visit.status} />}
      onPress={() => router.push(`/staff/visits/${visit.id}`)}
    >
      {isLargeText && time}
    </Row>
  );
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const [daysAhead, setDaysAhead] = useState(0);
  const day = addDays(today, daysAhead);
  const workplace = useWorkplaceQuery();
  const requests = useAppointmentRequestsInfiniteQuery(undefined, KEPT_FRESH);
  const visits = useVisitsOnInfiniteQuery(day, KEPT_FRESH);

  return (
    <QueryListPage
      isRoot
      overline={workplace.data?.name}
      title={copy.staff.tabs.index}
      actions={
        <>
          <RoundButton
            icon={Hospital}
            label={copy.staff.facility.title}
            onPress={() => router.push('/staff/facility')}
          />
          <SettingsButton />
        </>
      }
      query={{ ...visits, data: visits.currentData }}
      onRefresh={() => Promise.all([workplace.refetch(), requests.refetch(), visits.refetch()])}
      renderItem={(visit) => <VisitRow visit={visit} />}
      empty={<Empty icon={CalendarCheck} tone="blue" {...words.noVisits} />}
    >
      <SignInAgainNotice />
      <Rows>
        <Row icon={ScanLine} {...words.publish} onPress={() => router.push('/staff/publish')} />
      </Rows>
      <SoonestRequest query={requests} />
      <SectionLabel title={words.visits} />
      <DayStepper day={day} onChange={(chosen) => setDaysAhead(daysBetween(today, chosen))} />
    </QueryListPage>
  );
}
