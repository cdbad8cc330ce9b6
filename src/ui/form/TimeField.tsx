import { localMoment, localTime } from '@halewise/core/time/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ANY_DAY, formatClockTime } from '@/src/i18n/format';
import { usePickDate } from '../overlay/use-pick-date';
import type { FieldProps } from './field';
import { PickerBox } from './PickerBox';

/** Asks for a wall-clock time as `HH:mm`. */
export function usePickTime(): (label: string, current: string) => Promise<string | null> {
  const pickDate = usePickDate();
  return async (label, current) => {
    const picked = await pickDate({ label, mode: 'time', value: localMoment(ANY_DAY, current) });
    return picked && localTime(picked);
  };
}

interface TimeFieldProps<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  /** Adds a button that sets the field to null. */
  isOptional?: boolean;
  placeholder?: string;
}

export function TimeField<Values extends FieldValues, Parsed>(props: TimeFieldProps<Values, Parsed>): ReactNode {
  const { control, name, isOptional, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  const pickTime = usePickTime();

  async function pick(): Promise<void> {
    const picked = await pickTime(box.label, field.value || '08:00');
    if (picked) field.onChange(picked);
  }

  return (
    <PickerBox
      {...box}
      icon={Clock}
      shown={field.value && formatClockTime(field.value)}
      error={fieldState.error?.message}
      onPress={pick}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
