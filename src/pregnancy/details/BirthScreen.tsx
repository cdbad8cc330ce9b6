import { babyLog } from '@halewise/core/baby/baby';
import { MAX_BABIES, pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { typedNewborn } from '@/src/baby/details/newborn-form';
import { NewbornFields } from '@/src/baby/details/NewbornFields';
import { useBabyUnits } from '@/src/baby/units';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { FormPage } from '@/src/ui/form/FormPage';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { birthForm, type CheckedBirth, type TypedBirth } from './birth-form';

const words = copy.pregnancy.birth;

function BirthForm({ pregnancy }: PregnancyProps): ReactNode {
  const { device, logs } = useServices();
  const today = useToday();
  const units = useBabyUnits();
  const askForNotices = useAskForNotices();

  function blankBaby(): TypedBirth['babies'][number] {
    return { ...typedNewborn(units.weight, { birthDate: today }), babyId: device.randomId() };
  }

  const [defaultValues] = useState(() => ({
    babies: Array.from({ length: pregnancy.expectedBabies ?? 1 }, blankBaby),
  }));
  const form = useForm({ resolver: zodResolver(birthForm(pregnancy.dueDate)), defaultValues });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'babies' });

  async function save({ babies }: CheckedBirth): Promise<void> {
    const [deliveryDate] = babies.map(({ birthDate }) => birthDate).sort();
    const shared = { pregnancyId: pregnancy.id, dueDate: pregnancy.dueDate, ownerGaveBirth: true };
    await logs.save(pregnancyLog, { ...pregnancy, status: 'delivered', deliveryDate });
    await logs.saveMany(
      babyLog,
      babies.map(({ babyId, ...baby }) => ({ id: babyId, ...baby, ...shared })),
    );
    await askForNotices();
    router.dismissTo('/pregnancy');
  }

  return (
    <FormPage title={words.title} subtitle={words.subtitle} form={form} submitLabel={words.save} onSubmit={save}>
      {fields.map(({ id }, place) => (
        <Fragment key={id}>
          {fields.length > 1 && (
            <SectionLabel
              title={copy.baby.unnamedOfSeveral(place + 1)}
              action={{ label: words.remove, spokenLabel: words.removeBaby(place + 1), onPress: () => remove(place) }}
            />
          )}
          <NewbornFields
            control={form.control}
            pathOf={(field) => `babies.${place}.${field}`}
            earliestBirth={pregnancy.lmpDate}
          />
        </Fragment>
      ))}
      {fields.length < MAX_BABIES && (
        <Button variant="secondary" icon={Plus} label={words.addBaby} onPress={() => append(blankBaby())} />
      )}
    </FormPage>
  );
}

export const BirthScreen = forActivePregnancy(BirthForm);
