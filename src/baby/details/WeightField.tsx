import { weightUnit, type WeightUnit } from '@halewise/core/numbers/body-units';
import { useState, type ReactNode } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { ChipCloud, ChoiceChips } from '@/src/ui/Chip';
import { boxClasses, Labelled, type FieldProps } from '@/src/ui/form/field';
import { Input, type InputProps } from '@/src/ui/Input';
import { optionsOf } from '@/src/ui/option';
import { Text } from '@/src/ui/Text';
import { babyWeightUnit } from '../units';
import { suggestedUnit, typedWeight, typedWeightFrom, type TypedWeight } from './typed-weight';

const words = copy.baby.weight;
const UNIT_OPTIONS = optionsOf(weightUnit.options, words.units);

function AmountBox({ unit, hasError, ...input }: InputProps & { unit: string; hasError: boolean }): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`flex-1 flex-row items-center gap-2 ${boxClasses({ hasError, isFocused })}`}>
      <Input
        inputMode="decimal"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-12 flex-1 py-3.5"
        {...input}
      />
      <Text variant="label">{unit}</Text>
    </View>
  );
}

/** A baby's weight in kilograms, grams, or pounds and ounces. Read it with `typedWeight`. */
export function WeightField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactNode {
  const { control, name, label } = props;
  const { field, fieldState } = useController({ control, name });
  const [, rememberUnit] = useLocalValue(babyWeightUnit);
  const typed: TypedWeight = field.value;
  // A saved weight is converted to another unit. Once the person types, choosing a unit says what they meant.
  const [savedKg, setSavedKg] = useState(() => typedWeight.safeParse(typed).data);
  const { error, invalid } = fieldState;
  const message: string | undefined = error?.message ?? get(error, 'amount.message') ?? get(error, 'ounces.message');
  const suggested = invalid ? suggestedUnit(typed) : null;

  function type(change: Partial<TypedWeight>): void {
    field.onChange({ ...typed, ...change });
    setSavedKg(undefined);
  }

  function chooseUnit(unit: WeightUnit): void {
    field.onChange(savedKg ? typedWeightFrom(unit, savedKg) : { ...typed, unit });
    rememberUnit(unit);
  }

  return (
    <Labelled label={label} error={suggested ? undefined : message}>
      <View className="mb-0.5 flex-row gap-2">
        <AmountBox
          aria-label={label}
          unit={typed.unit}
          hasError={invalid}
          value={typed.amount}
          onChangeText={(amount) => type({ amount })}
        />
        {typed.unit === 'lb' && (
          <AmountBox
            aria-label={words.ounces(label)}
            unit="oz"
            hasError={invalid}
            value={typed.ounces}
            onChangeText={(ounces) => type({ ounces })}
          />
        )}
      </View>
      <ChipCloud>
        <ChoiceChips options={UNIT_OPTIONS} value={typed.unit} onChange={chooseUnit} />
      </ChipCloud>
      {suggested && (
        <Banner
          tone="danger"
          title={words.didYouMean(`${typed.amount} ${suggested}`)}
          actions={[{ label: words.use(`${typed.amount} ${suggested}`), onPress: () => chooseUnit(suggested) }]}
        />
      )}
    </Labelled>
  );
}
