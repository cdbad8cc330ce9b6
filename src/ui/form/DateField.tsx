import { localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDevice } from '@/src/device/context';
import { formatDate } from '@/src/i18n/format';
import { usePickDate } from '../overlay/use-pick-date';
import type { FieldProps } from './field';
import { PickerBox } from './PickerBox';

interface DateFieldProps<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  min?: CalendarDate;
  max?: CalendarDate;
  /** Where the picker opens while the field is empty. Today, unless given. */
  opensAt?: CalendarDate;
  /** Adds a button that sets the field to null. */
  isOptional?: boolean;
  placeholder?: string;
}

/** Holds a calendar date. */
export function DateField<Values extends FieldValues, Parsed>(props: DateFieldProps<Values, Parsed>): ReactNode {
  const { control, name, min, max, opensAt, isOptional, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  const device = useDevice();
  const pickDate = usePickDate();

  async function pick(): Promise<void> {
    const picked = await pickDate({
      label: box.label,
      mode: 'date',
      value: localMoment(field.value || (opensAt ?? localDate(device.now()))),
      // Android's picker stops at 1970 when it is given a latest date and no earliest.
      min: localMoment(min ?? '1900-01-01', '00:00'),
      max: max ? localMoment(max, '23:59') : undefined,
    });
    if (picked) field.onChange(localDate(picked));
  }

  return (
    <PickerBox
      {...box}
      icon={Calendar}
      shown={field.value && formatDate(field.value)}
      error={fieldState.error?.message}
      onPress={pick}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
