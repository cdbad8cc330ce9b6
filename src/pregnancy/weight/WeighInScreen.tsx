import { motherWeightKg } from '@halewise/core/pregnancy/pregnancy';
import { weighIn, weighInLog, type WeighIn } from '@halewise/core/pregnancy/weight-gain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { typedIn, typedMetric, useAdultUnits } from '@/src/baby/units';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useEntry, useNewId } from '@/src/store/logs/hooks';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useLastKnown } from '@/src/ui/use-last-known';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';

const { weight: words, checkUp, visits } = copy.pregnancy;

function WeighInForm({ pregnancy }: PregnancyProps): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const saved = useLastKnown(useEntry(weighInLog, entryId));
  const { logs } = useServices();
  const { weight: unit } = useAdultUnits();
  const today = useToday();
  const newId = useNewId();
  const form = useForm({
    resolver: zodResolver(weighIn.pick({ date: true }).extend({ weightKg: typedMetric(unit).pipe(motherWeightKg) })),
    defaultValues: { date: saved?.date ?? today, weightKg: typedIn(unit, saved?.weightKg) },
  });

  async function save(values: Pick<WeighIn, 'date' | 'weightKg'>): Promise<void> {
    await logs.save(weighInLog, { id: saved?.id ?? newId, pregnancyId: pregnancy.id, ...values });
    goBack();
  }

  const deletion = saved && {
    label: words.delete,
    question: words.deleteQuestion,
    run: () => logs.remove(weighInLog, saved.id).then(goBack),
  };
  return (
    <FormPage
      overline={words.title}
      title={saved ? words.edit : words.add}
      form={form}
      submitLabel={copy.common.save}
      onSubmit={save}
      deletion={deletion}
    >
      <TextField control={form.control} name="weightKg" label={visits.form.weight} unit={unit} inputMode="decimal" />
      <DateField control={form.control} name="date" label={checkUp.date} min={pregnancy.lmpDate} max={today} />
    </FormPage>
  );
}

export const WeighInScreen = forActivePregnancy(WeighInForm);
