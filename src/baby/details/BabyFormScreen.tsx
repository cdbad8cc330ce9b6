import { calendarDate } from '@halewise/core/contracts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useUser } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { absentIfNull } from '@/src/ui/form/absent-if-null';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { ToggleField } from '@/src/ui/form/ToggleField';
import { goBack } from '@/src/ui/go-back';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyUnits } from '../units';
import { newbornForm, typedNewborn } from './newborn-form';
import { NewbornFields } from './NewbornFields';
import { useBabyDeletion } from './use-baby-deletion';
import { useSaveBaby } from './use-save-baby';

const words = copy.baby.form;

const babyForm = newbornForm.extend({
  dueDate: absentIfNull(calendarDate),
  ownerGaveBirth: z.boolean(),
  isQuiet: z.boolean(),
});

export function BabyFormScreen({ baby }: Partial<BabyProps>): ReactNode {
  const user = useUser();
  const newId = useNewId();
  const saveBaby = useSaveBaby();
  const deletion = useBabyDeletion(baby);
  const askForNotices = useAskForNotices();
  const form = useForm({
    resolver: zodResolver(babyForm),
    defaultValues: {
      ...typedNewborn(useBabyUnits().weight, baby),
      dueDate: baby?.dueDate ?? null,
      ownerGaveBirth: baby?.ownerGaveBirth ?? user.sex !== 'male',
      isQuiet: baby?.isQuiet ?? false,
    },
  });
  const { control } = form;

  async function save(values: z.output<typeof babyForm>): Promise<void> {
    await saveBaby({ id: newId, ...baby, ...values });
    if (baby) return goBack();
    await askForNotices();
    router.replace(`/babies/${newId}`);
  }

  return (
    <FormPage
      overline={baby?.shownName}
      title={baby ? words.editTitle : words.addTitle}
      subtitle={baby ? undefined : words.addSubtitle}
      form={form}
      submitLabel={words.save}
      onSubmit={save}
      deletion={deletion}
    >
      <NewbornFields control={control} pathOf={(field) => field} />
      <DateField
        control={control}
        name="dueDate"
        label={words.dueDate}
        hint={words.dueDateHint}
        placeholder={copy.common.optional}
        isOptional
      />
      <Rows>
        {!baby?.pregnancyId && (
          <ToggleField
            control={control}
            name="ownerGaveBirth"
            label={words.ownerGaveBirth}
            hint={words.ownerGaveBirthHint}
          />
        )}
        {baby && <ToggleField control={control} name="isQuiet" label={words.isQuiet} hint={words.isQuietHint} />}
      </Rows>
    </FormPage>
  );
}

export const EditBabyScreen = forBaby(BabyFormScreen);
