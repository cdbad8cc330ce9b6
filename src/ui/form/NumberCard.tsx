import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Input } from '../Input';
import { Text } from '../Text';
import { boxClasses, type FieldProps } from './field';

export interface NumberCardProps<Values extends FieldValues, Parsed> extends Omit<FieldProps<Values, Parsed>, 'hint'> {
  unit: string;
  autoFocus?: boolean;
  onTyped?(typed: string): void;
}

/** A large number to type, with its unit beside it. Cards sit in a row, with their error under it. */
export function NumberCard<Values extends FieldValues, Parsed>(props: NumberCardProps<Values, Parsed>): ReactNode {
  const { control, name, label, unit, autoFocus, onTyped } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={`flex-1 justify-between pb-2 pt-4 ${boxClasses({ hasError: fieldState.invalid, isFocused })}`}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <View className="flex-row flex-wrap items-end gap-x-1">
        <Input
          ref={ref}
          variant="display"
          aria-label={label}
          value={value}
          onChangeText={(typed) => {
            onChange(typed);
            onTyped?.(typed);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="decimal"
          maxLength={6}
          autoFocus={autoFocus}
          className="w-20 grow p-0"
        />
        <Text variant="caption" className="pb-2.5">
          {unit}
        </Text>
      </View>
    </View>
  );
}
