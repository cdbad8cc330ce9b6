import { localMoment, localTime } from '@halewise/core/time/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ANY_DAY } from '@/src/i18n/format';
import type { DatePicker, DateRequest, InlinePickerProps } from '../date-picker';

interface PickerOptions extends Pick<DateRequest, 'mode' | 'value'> {
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
  onValueChange(event: unknown, picked: Date): void;
}

function optionsFor({ mode, value, min, max }: DateRequest, onPick: (picked: Date) => void): PickerOptions {
  if (mode === 'date') {
    return { mode, value, minimumDate: min, maximumDate: max, onValueChange: (_event, picked) => onPick(picked) };
  }
  // A time crosses as if in UTC. Hermes gives a past day the zone's offset of today, and the system the one it had then.
  return {
    mode,
    value: new Date(`${ANY_DAY}T${localTime(value)}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event, picked) => onPick(localMoment(ANY_DAY, picked.toISOString().slice(11, 16))),
  };
}

function openDialog(request: DateRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({ ...optionsFor(request, resolve), onDismiss: () => resolve(null), onError: reject });
  });
}

function Wheel({ onChange, ...request }: InlinePickerProps): ReactNode {
  return <DateTimePicker aria-label={request.label} display="spinner" {...optionsFor(request, onChange)} />;
}

export const datePicker: DatePicker = Platform.OS === 'android' ? { openDialog } : { Inline: Wheel };
