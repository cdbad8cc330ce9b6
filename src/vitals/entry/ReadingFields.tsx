import { MAX_NOTE_LENGTH } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { TextField } from '@/src/ui/form/TextField';
import { Hint } from '@/src/ui/Hint';
import { ContextChips } from './ContextChips';
import { PulseAndTime } from './PulseAndTime';
import type { ReadingFormState } from './reading-form';
import { ValueFields } from './ValueFields';

const words = copy.vitals.form;

export function ReadingFields({ form, isNew }: { form: ReadingFormState; isNew: boolean }): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      <ValueFields form={form} autoFocus={isNew} />
      <PulseAndTime form={form} offersPulse={isNew} />
      <ContextChips form={form} />
      <TextField
        control={form.control}
        name="note"
        label={words.note}
        placeholder={copy.common.optional}
        maxLength={MAX_NOTE_LENGTH}
      />
      {isNew && <Hint>{words.tips[type]}</Hint>}
    </>
  );
}
