import type { DoctorDetail } from '@halewise/core/care/doctor';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDoctorDetailQuery } from '@/src/api/care';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoney } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { Stats } from '@/src/ui/Figure';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { FacilityContact } from './FacilityContact';
import { ReviewedPage } from './reviews/ReviewedPage';
import { formatSoon } from './visit-time';

const words = copy.care.doctor;

function FeeAndNextFree({ doctor: { fee, currency, nextFree } }: { doctor: DoctorDetail }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Stats
        stats={[
          { label: words.nextFree, value: nextFree ? formatSoon(nextFree, today) : copy.care.noFreeTimes },
          { label: words.fee, value: fee !== null && currency ? formatMoney(fee, currency) : words.askForFee },
        ]}
      />
    </Card>
  );
}

export function DoctorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDoctorDetailQuery(id);
  const book = <Button label={copy.care.booking.title} onPress={() => router.push(`/care/doctors/${id}/book`)} />;

  return (
    <WhenLoaded title={words.title} query={query}>
      {(doctor) => (
        <ReviewedPage
          target={{ targetType: 'doctor', targetId: id }}
          overline={copy.care.specialties[doctor.specialty]}
          title={doctor.name}
          footer={!doctor.isRetired && book}
          onRefresh={query.refetch}
        >
          {doctor.isRetired ? <Banner tone="caution" {...words.retired} /> : <FeeAndNextFree doctor={doctor} />}
          <SectionLabel title={words.where} />
          <FacilityContact facility={doctor.facility} />
        </ReviewedPage>
      )}
    </WhenLoaded>
  );
}
