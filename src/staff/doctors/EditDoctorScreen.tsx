import type { DoctorInput } from '@halewise/core/care/doctor';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditDoctorMutation, useOwnDoctorQuery } from '@/src/api/workplace';
import { copy } from '@/src/i18n/copy';
import { useFresh } from '@/src/ui/form/use-fresh';
import { goBack } from '@/src/ui/go-back';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { DoctorForm } from './DoctorForm';

const title = copy.staff.doctors.edit;

export function EditDoctorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFresh(useOwnDoctorQuery(id));
  const [editDoctor] = useEditDoctorMutation();

  async function save(input: DoctorInput): Promise<void> {
    await editDoctor({ id, ...input }).unwrap();
    goBack();
  }

  return (
    <WhenLoaded title={title} query={query}>
      {(doctor) => <DoctorForm title={title} doctor={doctor} onSubmit={save} />}
    </WhenLoaded>
  );
}
