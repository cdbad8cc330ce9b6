import { isSameVaccine, vaccineCard, wasGivenEarly, type DoseStatus } from '@halewise/core/baby/vaccine-card';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { optionsOf } from '@/src/ui/option';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useLastKnown } from '@/src/ui/use-last-known';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { doseForm, doseState, type TypedDose } from './dose-form';
import { useDoseWriter, vaccinationOf, type DoseNote } from './dose-records';
import { ScheduledDoseCard } from './ScheduledDoseCard';
import { doseName } from './wording';

const words = copy.baby.vaccines.form;
const STATES = optionsOf(doseState.options, words.states);

// A dose that is owed is opened to be ticked, so that takes one tap.
const OPENS_AS: Record<DoseStatus, TypedDose['state']> = {
  given: 'given',
  overdue: 'given',
  due: 'given',
  optional: 'given',
  later: 'planned',
  notNeeded: 'notNeeded',
};

function DoseForm({ baby }: BabyProps): ReactNode {
  const { dose: key = '' } = useLocalSearchParams<{ dose?: string }>();
  const today = useToday();
  const records = useBabyRecords(baby.id);
  const card = vaccineCard(baby.birthDate, records, today);
  const dose = useLastKnown(card.find((one) => isSameVaccine(one.key, key)));
  const writer = useDoseWriter(baby.id);
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(doseForm(card, dose)),
    defaultValues: {
      vaccine: key,
      state: OPENS_AS[dose?.status ?? 'due'],
      givenOn: dose?.givenOn ?? today,
      plannedOn: vaccinationOf(records, key)?.plannedOn ?? null,
    },
  });
  const { control } = form;
  const state = useWatch({ control, name: 'state' });

  async function save(note: DoseNote): Promise<boolean> {
    if (dose && wasGivenEarly({ ...dose, givenOn: note.givenOn ?? null })) {
      const isRight = await confirm({ ...words.earlyQuestion, message: words.notBefore(formatDate(dose.earliestOn)) });
      if (!isRight) return false;
    }
    await writer.note(dose, note);
    goBack();
    return true;
  }

  const added = dose?.scheduled ? undefined : dose;
  const deletion = added && {
    label: words.delete,
    question: words.deleteQuestion,
    run: () => writer.remove(added).then(goBack),
  };
  return (
    <FormPage
      overline={baby.shownName}
      title={dose ? doseName(dose.key) : words.add}
      form={form}
      submitLabel={copy.common.save}
      onSubmit={save}
      deletion={deletion}
    >
      {dose && <ScheduledDoseCard dose={dose} />}
      {!dose?.scheduled && <TextField control={control} name="vaccine" label={words.name} hint={words.nameHint} />}
      <ChoiceField control={control} name="state" label={words.state} options={STATES} />
      {state === 'given' && (
        <DateField control={control} name="givenOn" label={words.givenOn} min={baby.birthDate} max={today} />
      )}
      {state === 'planned' && (
        <DateField
          control={control}
          name="plannedOn"
          label={words.plannedOn}
          hint={words.plannedHint}
          min={dose?.earliestOn ?? baby.birthDate}
          opensAt={dose?.dueOn}
          placeholder={dose?.scheduled ? formatDate(dose.dueOn) : undefined}
          isOptional
        />
      )}
    </FormPage>
  );
}

export const DoseScreen = forBaby(DoseForm);
