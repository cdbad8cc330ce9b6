import { calendarDate } from '@halewise/core/contracts/fields';
import { bleeding, feeding, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useUnits } from '@/src/store/preferences';
import { absentIfNull } from '@/src/ui/form/absent-if-null';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';
import { optionsOf } from '@/src/ui/option';
import { useLastKnown } from '@/src/ui/use-last-known';
import { checkUpForm, typedCheckUp, typedOrBlank } from '../check-ups/check-up-form';
import { PressureFields } from '../check-ups/PressureFields';
import { useCheckUpWriter } from '../check-ups/use-check-up-writer';
import { useChecks } from '../select';
import { HeavyBleedingCard } from './BleedingAlert';
import { FEEDING_OPTIONS } from './FeedingRow';
import { forBirth, type BirthProps } from './for-birth';

const { checkUp, postnatal: words } = copy.pregnancy;
const BLEEDING_OPTIONS = optionsOf(bleeding.options, words.bleedings);

const checkForm = checkUpForm.extend({
  temperature: optionalTypedNumber,
  bleeding: absentIfNull(bleeding),
  feeding: absentIfNull(feeding),
});

function CheckForm({ birth }: BirthProps): ReactNode {
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const saved = useLastKnown(useChecks(birth.id).find(({ id }) => id === entryId));
  const today = useToday();
  const [units] = useUnits();
  const temperatureUnit = saved?.temperatureUnit ?? units.temp;
  const writer = useCheckUpWriter(postnatalLog, saved);
  const form = useForm({
    resolver: zodResolver(checkForm),
    defaultValues: {
      ...typedCheckUp(calendarDate.safeParse(date).data ?? today, saved),
      temperature: typedOrBlank(saved?.temperature),
      bleeding: saved?.bleeding ?? null,
      feeding: saved?.feeding ?? null,
    },
  });
  const { control } = form;
  const isHeavy = useWatch({ control, name: 'bleeding' }) === 'heavy';

  return (
    <FormPage
      overline={words.title}
      title={saved ? words.form.edit : words.form.add}
      subtitle={checkUp.subtitle}
      form={form}
      submitLabel={words.form.save}
      onSubmit={(values) => writer.save({ ...values, temperatureUnit, pregnancyId: birth.pregnancyId })}
      deletion={saved && { label: words.form.delete, question: checkUp.deleteQuestion, run: writer.remove }}
    >
      <DateField control={control} name="date" label={checkUp.date} min={birth.date} max={today} />
      <ChoiceField
        control={control}
        name="bleeding"
        label={words.bleeding}
        hint={words.bleedingHint}
        options={BLEEDING_OPTIONS}
        isOptional
      />
      {isHeavy && !saved && <HeavyBleedingCard />}
      <PressureFields control={control} upper="bpSys" lower="bpDia" />
      <TextField
        control={control}
        name="temperature"
        label={words.form.temperature}
        unit={temperatureUnit}
        inputMode="decimal"
      />
      <ChoiceField control={control} name="feeding" label={words.feeding} options={FEEDING_OPTIONS} isOptional />
      <TextField control={control} name="notes" label={checkUp.notes} multiline />
    </FormPage>
  );
}

export const CheckScreen = forBirth(CheckForm);
