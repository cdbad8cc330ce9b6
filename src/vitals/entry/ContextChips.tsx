import { arm, mealTiming, posture } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { ChipCloud, ChoiceChips } from '@/src/ui/Chip';
import { optionsOf } from '@/src/ui/option';
import { SectionLabel } from '@/src/ui/SectionLabel';
import type { ReadingFormState } from './reading-form';

const OPTIONS = {
  posture: optionsOf(posture.options, copy.vitals.postures),
  arm: optionsOf(arm.options, copy.vitals.arms),
  meal: optionsOf(mealTiming.options, copy.vitals.meals),
};

function OptionalChoice({ form, name }: { form: ReadingFormState; name: keyof typeof OPTIONS }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <ChoiceChips<string>
      options={OPTIONS[name]}
      value={value}
      onChange={(chosen) => onChange(chosen === value ? null : chosen)}
    />
  );
}

/** The circumstances that change what a pressure or a glucose means. */
export function ContextChips({ form }: { form: ReadingFormState }): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  if (type !== 'bp' && type !== 'glucose') return null;
  const names = type === 'bp' ? (['posture', 'arm'] as const) : (['meal'] as const);
  return (
    <>
      <SectionLabel title={copy.vitals.form.how} />
      {names.map((name) => (
        <ChipCloud key={name}>
          <OptionalChoice form={form} name={name} />
        </ChipCloud>
      ))}
    </>
  );
}
