import { growthLog } from '@halewise/core/baby/growth-entry';
import { growthPoint } from '@halewise/core/baby/growth-history';
import { implausibleIndicator } from '@halewise/core/baby/growth-notices';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { WeightField } from '../details/WeightField';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyUnits } from '../units';
import { useEntryEditor } from '../use-entry-editor';
import { measurementForm, typedMeasurement, type CheckedMeasurement } from './measurement-form';
import { VaccineTicks } from './VaccineTicks';

const { form: words, notices, subjects } = copy.baby.growth;

function MeasurementForm({ baby }: BabyProps): ReactNode {
  const { id, saved, page } = useEntryEditor(growthLog, words);
  const { logs } = useServices();
  const today = useToday();
  const units = useBabyUnits();
  const confirm = useConfirm();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(measurementForm(baby.birthDate, units)),
    defaultValues: typedMeasurement(units, today, saved),
  });
  const { control } = form;

  async function save(values: CheckedMeasurement): Promise<boolean> {
    const unlikely = implausibleIndicator(growthPoint(baby, values).scores);
    if (unlikely && !(await confirm({ title: notices.implausible(subjects[unlikely]), ...words.unlikely })))
      return false;
    await logs.save(growthLog, { id, babyId: baby.id, ...values });
    toast(copy.common.saved);
    goBack();
    return true;
  }

  const lengthField = { control, unit: units.length, inputMode: 'decimal' } as const;
  return (
    <FormPage overline={baby.shownName} {...page} form={form} onSubmit={save}>
      <DateField control={control} name="date" label={words.date} min={baby.birthDate} max={today} />
      <WeightField control={control} name="weightKg" label={words.weight} />
      <TextField {...lengthField} name="lengthCm" label={words.length} hint={words.lengthHint} />
      <TextField {...lengthField} name="headCm" label={words.head} hint={words.headHint} />
      <VaccineTicks baby={baby} control={control} savedVaccines={saved?.vaccines} />
    </FormPage>
  );
}

export const MeasurementScreen = forBaby(MeasurementForm);
