import type { Appointment, AppointmentStatus } from '@halewise/core/care/appointment';
import { isUpcoming } from '@halewise/core/care/appointment-rules';
import { localDate, localTime } from '@halewise/core/time/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useAppointmentQuery } from '@/src/api/appointments';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import type { Glyph } from '@/src/ui/Icon';
import { Page } from '@/src/ui/page/Page';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import type { Tone } from '@/src/ui/tokens';
import { FacilityContact, FacilityPicture } from '../FacilityContact';
import { openReviewForm } from '../reviews/review-links';
import { formatVisitTime } from '../visit-time';
import { AppointmentActions } from './AppointmentActions';
import { DoctorAndReason } from './DoctorAndReason';
import { useKnownVisits } from './known-visits';
import { KEPT_FRESH } from './polling';

const words = copy.care.appointments;

const NOT_HAPPENING = { tone: 'caution', icon: CalendarX } as const;
const LOOKS: Record<AppointmentStatus, { tone: Tone; icon: Glyph }> = {
  requested: { tone: 'caution', icon: Clock },
  confirmed: { tone: 'blue', icon: CalendarCheck },
  completed: { tone: 'accent', icon: Check },
  declined: NOT_HAPPENING,
  cancelled: NOT_HAPPENING,
  missed: NOT_HAPPENING,
  lapsed: NOT_HAPPENING,
};

function ReviewLinks({ visit: { doctorId, doctorName, facility } }: { visit: Appointment }): ReactNode {
  const targets = [
    { targetType: 'doctor', targetId: doctorId, name: doctorName },
    { targetType: 'facility', targetId: facility.id, name: facility.name },
  ] as const;
  return (
    <Rows>
      {targets.map(({ name, ...target }) => (
        <Row
          key={target.targetType}
          icon={Star}
          tone="caution"
          title={words.review[target.targetType]}
          onPress={() => openReviewForm(target, name)}
        />
      ))}
    </Rows>
  );
}

function AppointmentDetails({ visit, now }: { visit: Appointment; now: Date }): ReactNode {
  const { status, staffReason, start, time, facility } = visit;
  const message = staffReason ? words.staffReason(staffReason) : words.explanations[status];
  return (
    <>
      {localTime(new Date(start)) !== time && <Hint>{words.facilityClock(formatMoment(start, now))}</Hint>}
      <Banner {...LOOKS[status]} title={copy.care.statuses[status]} message={message} />
      {status === 'completed' && <ReviewLinks visit={visit} />}
      <DoctorAndReason visit={visit} onDoctorPress={() => router.push(`/care/doctors/${visit.doctorId}`)} />
      <SectionLabel title={copy.care.doctor.where} />
      <FacilityContact facility={facility} />
      <FacilityPicture facility={facility} />
      {isUpcoming(visit, now) && <NoticesOffBanner message={words.noticesOff} />}
    </>
  );
}

export function AppointmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppointmentQuery(id, KEPT_FRESH);
  const now = useNow();
  // Whatever is learnt or changed here must reach the reminders.
  useKnownVisits();

  return (
    <WhenLoaded title={words.one} query={query}>
      {(visit) => (
        <Page
          overline={words.one}
          title={formatVisitTime(visit, localDate(now))}
          footer={<AppointmentActions visit={visit} />}
          onRefresh={query.refetch}
        >
          <QueryView query={query}>{() => <AppointmentDetails visit={visit} now={now} />}</QueryView>
        </Page>
      )}
    </WhenLoaded>
  );
}
