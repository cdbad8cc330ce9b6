import { calendarDate } from '@halewise/core/contracts/fields';
import { endOf, pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { urineProtein, visitLog } from '@halewise/core/pregnancy/visit';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAdultUnits } from '@/src/baby/units';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useAppSelector } from '@/src/store/hooks';
import { useEntry } from '@/src/store/logs/hooks';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { Grid } from '@/src/ui/Grid';
import { optionsOf } from '@/src/ui/option';
import { GonePage } from '@/src/ui/page/GonePage';
import { useLastKnown } from '@/src/ui/use-last-known';
import { PressureFields } from '../check-ups/PressureFields';
import { useCheckUpWriter } from '../check-ups/use-check-up-writer';
import type { PregnancyProps } from '../for-pregnancy';
import { selectActivePregnancy, usePregnancyRecords } from '../select';
import { typedVisit, visitForm, type CheckedVisit } from './visit-form';

const { checkUp, visits } = copy.pregnancy;
const words = visits.form;
const PROTEIN_OPTIONS = optionsOf(urineProtein.options, visits.proteinResults);

function VisitForm({ pregnancy }: PregnancyProps): ReactNode {
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const saved = useLastKnown(usePregnancyRecords(pregnancy.id).visits.find(({ id }) => id === entryId));
  const today = useToday();
  const { weight: unit } = useAdultUnits();
  const writer = useCheckUpWriter(visitLog, saved);
  const askForNotices = useAskForNotices();
  const form = useForm({
    resolver: zodResolver(visitForm(unit)),
    defaultValues: typedVisit(unit, calendarDate.safeParse(date).data ?? today, saved),
  });
  const { control } = form;

  async function save(values: CheckedVisit): Promise<void> {
    await writer.save({ ...values, pregnancyId: pregnancy.id });
    if (values.nextVisit && pregnancy.status === 'active') await askForNotices();
  }

  return (
    <FormPage
      overline={copy.pregnancy.title}
      title={saved ? words.edit : words.add}
      subtitle={checkUp.subtitle}
      form={form}
      submitLabel={words.save}
      onSubmit={save}
      deletion={saved && { label: words.delete, question: checkUp.deleteQuestion, run: writer.remove }}
    >
      <DateField
        control={control}
        name="date"
        label={checkUp.date}
        min={pregnancy.lmpDate}
        max={endOf(pregnancy) ?? today}
      />
      <PressureFields control={control} upper="bpSys" lower="bpDia" />
      <Grid columns={2}>
        <TextField control={control} name="weightKg" label={words.weight} unit={unit} inputMode="decimal" />
        <TextField control={control} name="haemoglobin" label={words.haemoglobin} unit="g/dL" inputMode="decimal" />
      </Grid>
      <ChoiceField
        control={control}
        name="urineProtein"
        label={words.urineProtein}
        options={PROTEIN_OPTIONS}
        isOptional
      />
      {pregnancy.status === 'active' && (
        <DateField
          control={control}
          name="nextVisit"
          label={visits.next}
          hint={words.nextHint}
          placeholder={copy.common.optional}
          min={pregnancy.lmpDate}
          isOptional
        />
      )}
      <TextField control={control} name="notes" label={checkUp.notes} multiline />
    </FormPage>
  );
}

/** A new visit belongs to the active pregnancy. A saved one can be opened whichever pregnancy it is from. */
export function VisitScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const ofSavedVisit = useEntry(pregnancyLog, useEntry(visitLog, entryId)?.pregnancyId);
  const active = useAppSelector(selectActivePregnancy);
  const pregnancy = useLastKnown(entryId ? ofSavedVisit : active);
  return pregnancy ? <VisitForm pregnancy={pregnancy} /> : <GonePage />;
}
