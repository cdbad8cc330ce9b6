import { motherWeightKg } from '@halewise/core/pregnancy/pregnancy';
import { weighIn, weighInLog, type WeighIn } from '@halewise/core/pregnancy/weight-gain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { typedIn, typedMetric, useAdultUnits } from '@/src/baby/units';
import { useEntryEditor } from '@/src/baby/use-entry-editor';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { NumberField } from '@/src/ui/form/NumberField';
import { goBack } from '@/src/ui/go-back';
import { Hint } from '@/src/ui/Hint';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const { weight: words, checkUp, visits } = copy.pregnancy;

function WeighInForm({ pregnancy }: PregnancyProps): ReactNode {
  const { id, saved, page } = useEntryEditor(weighInLog, words);
  const { logs } = useServices();
  const { weight: unit } = useAdultUnits();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(weighIn.pick({ date: true }).extend({ weightKg: typedMetric(unit).pipe(motherWeightKg) })),
    defaultValues: { date: saved?.date ?? today, weightKg: typedIn(unit, saved?.weightKg) },
  });

  async function save(values: Pick<WeighIn, 'date' | 'weightKg'>): Promise<void> {
    await logs.save(weighInLog, { id, pregnancyId: pregnancy.id, ...values });
    goBack();
  }

  return (
    <FormPage overline={words.title} {...page} form={form} onSubmit={save}>
      <NumberField control={form.control} name="weightKg" label={visits.form.weight} unit={unit} autoFocus={!saved} />
      <DateField control={form.control} name="date" label={checkUp.date} min={pregnancy.lmpDate} max={today} />
      <Hint>{words.hint}</Hint>
    </FormPage>
  );
}

export const WeighInScreen = forActivePregnancy(WeighInForm);
