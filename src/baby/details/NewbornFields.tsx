import type { CalendarDate } from '@halewise/core/time/calendar';
import { sex } from '@halewise/core/users/user';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { TextField } from '@/src/ui/form/TextField';
import { TimeField } from '@/src/ui/form/TimeField';
import { optionsOf } from '@/src/ui/option';
import type { TypedNewborn } from './newborn-form';
import { WeightField } from './WeightField';

const words = copy.baby.form;
const SEXES = optionsOf(sex.options, copy.baby.sexes);

interface NewbornFieldsProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  /** Where this baby's fields sit in the form. */
  pathOf(field: keyof TypedNewborn): FieldPath<Values>;
  earliestBirth?: CalendarDate;
}

export function NewbornFields<Values extends FieldValues, Parsed>(
  props: NewbornFieldsProps<Values, Parsed>,
): ReactNode {
  const { control, pathOf, earliestBirth } = props;
  const today = useToday();
  return (
    <>
      <TextField
        control={control}
        name={pathOf('name')}
        label={words.name}
        hint={words.nameHint}
        autoCapitalize="words"
      />
      <ChoiceField control={control} name={pathOf('sex')} label={words.sex} options={SEXES} />
      <DateField control={control} name={pathOf('birthDate')} label={words.birthDate} min={earliestBirth} max={today} />
      <TimeField
        control={control}
        name={pathOf('birthTime')}
        label={words.birthTime}
        placeholder={copy.common.optional}
        isOptional
      />
      <WeightField control={control} name={pathOf('birthWeightKg')} label={words.birthWeight} />
    </>
  );
}
