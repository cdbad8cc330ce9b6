import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from './field';
import { NumberCard, type NumberCardProps } from './NumberCard';

/** The one number that a form is about, with its error. */
export function NumberField<Values extends FieldValues, Parsed>(props: NumberCardProps<Values, Parsed>): ReactNode {
  const { fieldState } = useController({ control: props.control, name: props.name });
  return (
    <View className="gap-1.5">
      <View className="flex-row">
        <NumberCard {...props} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
