import { sex } from '@halewise/core/users/user';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { TextField } from '@/src/ui/form/TextField';
import { Hint } from '@/src/ui/Hint';
import { optionsOf } from '@/src/ui/option';
import { Segments } from '@/src/ui/Segments';
import { ageUnit } from '../age';
import type { Subject } from './draft';
import { StepPage } from './StepPage';
import { pregnancyChoice, type WhoForm } from './use-who-form';

const words = copy.symptoms.who;
const PEOPLE = [
  { value: false, label: words.me },
  { value: true, label: words.someoneElse },
];

export function WhoStep({ form, onDone }: { form: WhoForm; onDone(subject: Subject): void }): ReactNode {
  const { control, handleSubmit, asksAboutPregnancy, setIsForSomeoneElse } = form;
  const [isForSomeoneElse, unit] = useWatch({ control, name: ['isForSomeoneElse', 'unit'] });
  return (
    <StepPage
      step="who"
      title={words.title}
      footer={<Button label={copy.common.continue} onPress={handleSubmit(onDone)} />}
    >
      <Segments options={PEOPLE} value={isForSomeoneElse} onChange={setIsForSomeoneElse} />
      <Hint>{isForSomeoneElse ? words.usesNothing : words.usesAccount}</Hint>
      <TextField
        control={control}
        name="amount"
        label={words.age}
        unit={words.ageUnits[unit].toLowerCase()}
        inputMode="decimal"
        maxLength={5}
      />
      {(isForSomeoneElse || unit !== 'year') && (
        <ChoiceField
          control={control}
          name="unit"
          label={words.ageUnit}
          options={optionsOf(ageUnit.options, words.ageUnits)}
        />
      )}
      <ChoiceField control={control} name="sex" label={words.sex} options={optionsOf(sex.options, words.sexes)} />
      {asksAboutPregnancy && (
        <ChoiceField
          control={control}
          name="pregnancy"
          label={words.pregnancy}
          options={optionsOf(pregnancyChoice.options, words.pregnancies)}
        />
      )}
    </StepPage>
  );
}
