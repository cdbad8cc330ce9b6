import type { ToiletInput } from '@halewise/core/toilets/toilet';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAddToiletMutation } from '@/src/api/toilets';
import { copy } from '@/src/i18n/copy';
import { FormPage } from '@/src/ui/form/FormPage';
import { useToast } from '@/src/ui/overlay/toast';
import { NeighbourBanner, useConfirmIsNew } from './neighbour';
import { useToiletForm } from './toilet-form';
import { ToiletFields } from './ToiletFields';

const words = copy.toilets.form;

export function NewToiletScreen(): ReactNode {
  const toast = useToast();
  const confirmIsNew = useConfirmIsNew();
  const [addToilet, { isSuccess: isAdded }] = useAddToiletMutation();
  const form = useToiletForm();
  const pin = useWatch({ control: form.control, name: 'pin' });

  async function add(toilet: ToiletInput): Promise<boolean> {
    if (!(await confirmIsNew(toilet))) return false;
    const { id } = await addToilet(toilet).unwrap();
    toast(words.added);
    router.replace(`/toilets/${id}`);
    return true;
  }

  return (
    <FormPage overline={copy.toilets.title} title={words.add} form={form} submitLabel={words.addIt} onSubmit={add}>
      <ToiletFields form={form} underPin={pin && !isAdded && <NeighbourBanner pin={pin} />} />
    </FormPage>
  );
}
