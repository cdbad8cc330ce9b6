import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useOwnDoctorsQuery, useWorkplaceQuery } from '@/src/api/workplace';
import { DoctorRow } from '@/src/care/ListingRows';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { useRefetchOnReturn } from '@/src/ui/use-refetch-on-return';

const words = copy.staff.doctors;
const addDoctor = (): void => router.push('/staff/doctors/new');

export function DoctorsScreen(): ReactNode {
  const workplace = useWorkplaceQuery();
  const doctors = useOwnDoctorsQuery();
  useRefetchOnReturn(doctors);
  return (
    <QueryListPage
      isRoot
      overline={workplace.data?.name}
      title={copy.staff.tabs.doctors}
      actions={<Button size="small" icon={Plus} label={copy.common.add} spokenLabel={words.add} onPress={addDoctor} />}
      query={doctors}
      sectionOf={({ isRetired }) => (isRetired ? words.retired : words.practising)}
      renderItem={(doctor) => <DoctorRow doctor={doctor} href={`/staff/doctors/${doctor.id}`} />}
      empty={<Empty icon={Stethoscope} {...words.empty} action={{ label: words.add, onPress: addDoctor }} />}
    />
  );
}
