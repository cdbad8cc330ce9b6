import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { boxClasses } from '@/src/ui/form/field';
import { Input } from '@/src/ui/Input';
import { Text } from '@/src/ui/Text';
import type { ReadingFormState } from './reading-form';

interface NumberCardProps {
  form: ReadingFormState;
  name: 'value1' | 'value2';
  label: string;
  unit: string;
  autoFocus?: boolean;
  onTyped?(typed: string): void;
}

/** A large number to type, with its unit beside it. */
export function NumberCard({ form, name, label, unit, autoFocus, onTyped }: NumberCardProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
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
