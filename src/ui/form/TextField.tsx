import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { Input } from '../Input';
import { Text } from '../Text';
import { boxClasses, Labelled, type FieldProps } from './field';

interface TextFieldProps<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed>, TextInputProps {
  /** Kept beside a number. Give `inputMode="decimal"` too, and read the text with `typedNumber`. */
  unit?: string;
}

export function TextField<Values extends FieldValues, Parsed>(props: TextFieldProps<Values, Parsed>): ReactNode {
  const { control, name, label, hint, unit, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <View className={`flex-row items-center gap-2 ${boxClasses({ hasError: fieldState.invalid, isFocused })}`}>
        <Input
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`flex-1 py-3.5 ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
          {...input}
        />
        {unit ? <Text variant="label">{unit}</Text> : null}
      </View>
    </Labelled>
  );
}
