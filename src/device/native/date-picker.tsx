import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DateRequest, InlinePickerProps } from '../date-picker';

function openDialog({ mode, value, min, max }: DateRequest): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: min,
      maximumDate: max,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(null),
    });
  });
}

function Wheel({ label, mode, value, min, max, onChange }: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      aria-label={label}
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={min}
      maximumDate={max}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

export const datePicker: DatePicker = Platform.OS === 'android' ? { openDialog } : { Inline: Wheel };
