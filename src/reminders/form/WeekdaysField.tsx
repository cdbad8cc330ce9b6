import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { Labelled } from '@/src/ui/form/field';
import { MONDAY_FIRST, weekdayName } from '../wording';
import type { ReminderControl } from './reminder-form';

export function WeekdaysField({ control }: { control: ReminderControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'days' });
  const { value: days, onChange } = field;
  const toggle = (day: number): void =>
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);

  return (
    <Labelled label={copy.reminders.form.days} error={fieldState.error?.message}>
      <ChipCloud>
        {MONDAY_FIRST.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={weekdayName(day)}
            spokenLabel={weekdayName(day, 'weekday')}
            isSelected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </ChipCloud>
    </Labelled>
  );
}
