import { UNITS, type VitalValues } from '@halewise/core/vitals/measures';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { FieldError } from '@/src/ui/form/field';
import { NumberCard } from '@/src/ui/form/NumberCard';
import { Segments } from '@/src/ui/Segments';
import { suggestionFor, typedNumbers, type ReadingFormState } from './reading-form';

const words = copy.vitals.form;
// An upper pressure is 40 to 99 or 100 to 300, so its digits show when it is complete.
const WHOLE_SYSTOLIC = /^([4-9]\d|[1-3]\d\d)$/;

export function ValueFields({ form, autoFocus }: { form: ReadingFormState; autoFocus: boolean }): ReactNode {
  const { control } = form;
  const [type, unit, value1, value2] = useWatch({ control, name: ['type', 'unit', 'value1', 'value2'] });
  const { errors, isSubmitted } = useFormState({ control });
  const error = errors.value1?.message ?? errors.value2?.message;
  const suggestion = error ? suggestionFor({ type, unit, value1, value2 }) : null;

  function recheck(): void {
    if (isSubmitted) void form.trigger();
  }

  function moveOnWhenWhole(systolic: string): void {
    recheck();
    if (WHOLE_SYSTOLIC.test(systolic) && value2 === '') form.setFocus('value2');
  }

  function adopt(values: VitalValues): void {
    const typed = typedNumbers(values);
    form.setValue('value1', typed.value1);
    form.setValue('value2', typed.value2);
    form.setValue('unit', values.unit);
    recheck();
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        {type === 'bp' ? (
          <>
            <NumberCard
              control={form.control}
              name="value1"
              label={words.upper}
              unit={unit}
              autoFocus={autoFocus}
              onTyped={moveOnWhenWhole}
            />
            <NumberCard control={form.control} name="value2" label={words.lower} unit={unit} onTyped={recheck} />
          </>
        ) : (
          <NumberCard
            key={type}
            control={form.control}
            name="value1"
            label={copy.vitals.names[type]}
            unit={unit}
            autoFocus={autoFocus}
          />
        )}
      </View>
      <FieldError message={error} />
      {suggestion && (
        <Banner
          tone="caution"
          icon={WandSparkles}
          title={words.didYouMean(formatWithUnit(suggestion))}
          actions={[{ label: words.use(formatWithUnit(suggestion)), onPress: () => adopt(suggestion) }]}
        />
      )}
      {UNITS[type].length > 1 && (
        <Segments
          options={UNITS[type].map((value) => ({ value, label: value }))}
          value={unit}
          onChange={(chosen) => {
            form.setValue('unit', chosen);
            recheck();
          }}
        />
      )}
    </>
  );
}
