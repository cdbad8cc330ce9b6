import type { Doctor } from '@halewise/core/care/doctor';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFacilityDetailQuery } from '@/src/api/care';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { FacilityPicture, PhoneRow } from './FacilityContact';
import { DoctorRow } from './ListingRows';
import { ReviewedPage } from './reviews/ReviewedPage';

const words = copy.care.facility;
const DOCTORS_AT_FIRST = 4;

function Doctors({ doctors }: { doctors: Doctor[] }): ReactNode {
  const [shown, setShown] = useState(DOCTORS_AT_FIRST);
  const seeAll = { label: copy.common.seeAll, onPress: () => setShown(Infinity) };
  return (
    <>
      <SectionLabel title={words.doctors} action={doctors.length > shown ? seeAll : undefined} />
      {doctors.length === 0 ? (
        <Hint>{words.noDoctors}</Hint>
      ) : (
        <Rows>
          {doctors.slice(0, shown).map((doctor) => (
            <DoctorRow key={doctor.id} doctor={doctor} />
          ))}
        </Rows>
      )}
    </>
  );
}

export function FacilityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFacilityDetailQuery(id);

  return (
    <WhenLoaded title={words.title} query={query}>
      {(facility) => (
        <ReviewedPage
          target={{ targetType: 'facility', targetId: id }}
          overline={copy.map.facility.kinds[facility.kind]}
          title={facility.name}
          subtitle={facility.address}
          onRefresh={query.refetch}
        >
          <FacilityPicture facility={facility} />
          <Rows>
            <PhoneRow phone={facility.phone} />
          </Rows>
          <Doctors doctors={facility.doctors} />
        </ReviewedPage>
      )}
    </WhenLoaded>
  );
}
