import { InputError } from '@halewise/core/contracts/input-error';
import { dueDateOf } from '@halewise/core/pregnancy/gestation';
import { lmpErrors, MAX_LMP_AGE_DAYS, pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { addDays } from '@halewise/core/time/calendar';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAdultUnits } from '@/src/baby/units';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { selectActivePregnancy } from '../select';
import { pregnancyForm, typedPregnancy, type CheckedPregnancy } from './pregnancy-form';
import { useDeletePregnancy } from './use-delete-pregnancy';

const { form: words, earlier } = copy.pregnancy;
const BABY_COUNTS = words.babyCounts.map((label, place) => ({ value: place + 1, label }));

/** Edits the active pregnancy, or starts one when there is none, so a second can never be started. */
export function PregnancyFormScreen(): ReactNode {
  const { logs, store } = useServices();
  const [saved] = useState(() => selectActivePregnancy(store.getState()));
  const today = useToday();
  const units = useAdultUnits();
  const newId = useNewId();
  const deletePregnancy = useDeletePregnancy();
  const form = useForm({ resolver: zodResolver(pregnancyForm(units)), defaultValues: typedPregnancy(units, saved) });
  const { control } = form;
  const lmpDate = useWatch({ control, name: 'lmpDate' });
  const countedDueDate = lmpDate ? dueDateOf({ lmpDate }) : undefined;

  async function save(values: CheckedPregnancy): Promise<void> {
    const errors = values.lmpDate !== saved?.lmpDate && lmpErrors(values.lmpDate, today);
    if (errors) throw new InputError(errors);
    await logs.save(pregnancyLog, { id: newId, status: 'active', ...saved, ...values, dueDate: dueDateOf(values) });
    if (saved) goBack();
    else router.dismissTo('/pregnancy');
  }

  return (
    <FormPage
      overline={saved && copy.pregnancy.title}
      title={saved ? words.edit : words.start}
      form={form}
      submitLabel={saved ? copy.common.save : words.submit}
      onSubmit={save}
      deletion={
        saved && { label: earlier.delete, question: earlier.deleteQuestion, run: () => deletePregnancy(saved.id) }
      }
    >
      <DateField
        control={control}
        name="lmpDate"
        label={words.lmpDate}
        hint={countedDueDate ? words.givesDueDate(formatDate(countedDueDate)) : words.lmpHint}
        min={addDays(today, -MAX_LMP_AGE_DAYS)}
        max={today}
      />
      <DateField
        control={control}
        name="scanDueDate"
        label={words.scanDueDate}
        hint={words.scanHint}
        placeholder={copy.common.optional}
        opensAt={countedDueDate}
        isOptional
      />
      <ChoiceField control={control} name="expectedBabies" label={words.expectedBabies} options={BABY_COUNTS} />
      <SectionLabel title={copy.common.optional} />
      <TextField control={control} name="heightCm" label={words.height} unit={units.length} inputMode="decimal" />
      <TextField
        control={control}
        name="startWeightKg"
        label={words.startWeight}
        hint={words.startWeightHint}
        unit={units.weight}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="carePhone"
        label={words.carePhone}
        hint={words.carePhoneHint}
        inputMode="tel"
      />
    </FormPage>
  );
}
