import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipCloud, ChoiceChips } from '../Chip';
import type { Option } from '../option';
import { Labelled, type FieldProps } from './field';

interface ChoiceFieldProps<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  options: Option<unknown>[];
  /** A second tap on the chosen chip sets the field to null. */
  isOptional?: boolean;
}

export function ChoiceField<Values extends FieldValues, Parsed>(props: ChoiceFieldProps<Values, Parsed>): ReactNode {
  const { control, name, label, hint, options, isOptional } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <ChipCloud>
        <ChoiceChips
          options={options}
          value={field.value}
          onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
        />
      </ChipCloud>
    </Labelled>
  );
}
