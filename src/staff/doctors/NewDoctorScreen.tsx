import type { DoctorInput } from '@halewise/core/care/doctor';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddDoctorMutation, useOwnDoctorsQuery } from '@/src/api/workplace';
import { copy } from '@/src/i18n/copy';
import { useNewId } from '@/src/store/logs/hooks';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { DoctorForm } from './DoctorForm';

const title = copy.staff.doctors.add;

export function NewDoctorScreen(): ReactNode {
  const id = useNewId();
  const colleagues = useOwnDoctorsQuery();
  const [addDoctor] = useAddDoctorMutation();

  async function add(input: DoctorInput): Promise<void> {
    await addDoctor({ id, ...input }).unwrap();
    router.replace(`/staff/doctors/${id}`);
  }

  return (
    <WhenLoaded title={title} query={colleagues}>
      {({ items }) => (
        <DoctorForm
          title={title}
          doctor={{ currency: items.find(({ currency }) => currency)?.currency }}
          onSubmit={add}
        />
      )}
    </WhenLoaded>
  );
}
