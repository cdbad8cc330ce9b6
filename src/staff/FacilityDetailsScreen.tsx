import { facilityInput, type FacilityInput } from '@halewise/core/facilities/facility';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useEditWorkplaceMutation, useWorkplaceQuery } from '@/src/api/workplace';
import { copy } from '@/src/i18n/copy';
import { FacilityFields } from '@/src/map/FacilityFields';
import { FormPage } from '@/src/ui/form/FormPage';
import { useFresh } from '@/src/ui/form/use-fresh';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';

const { title } = copy.staff.facility;

function FacilityForm({ facility }: { facility: FacilityInput }): ReactNode {
  const toast = useToast();
  const [editWorkplace] = useEditWorkplaceMutation();
  const form = useForm({ resolver: zodResolver(facilityInput), defaultValues: facility });

  async function save(input: FacilityInput): Promise<void> {
    await editWorkplace(input).unwrap();
    toast(copy.common.saved);
    goBack();
  }

  return (
    <FormPage title={title} form={form} submitLabel={copy.common.save} onSubmit={save}>
      <FacilityFields form={form} />
    </FormPage>
  );
}

export function FacilityDetailsScreen(): ReactNode {
  return (
    <WhenLoaded title={title} query={useFresh(useWorkplaceQuery())}>
      {(facility) => <FacilityForm facility={facility} />}
    </WhenLoaded>
  );
}
