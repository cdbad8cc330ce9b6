import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { TextField } from '@/src/ui/form/TextField';
import type { ReminderControl } from './reminder-form';

const words = copy.reminders.form;

export function NameField({ control }: { control: ReminderControl }): ReactNode {
  return (
    <TextField
      control={control}
      name="drugName"
      label={words.name}
      placeholder={words.namePlaceholder}
      autoCorrect={false}
    />
  );
}
