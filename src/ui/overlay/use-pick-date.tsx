import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import type { DateRequest, InlinePickerProps } from '@/src/device/date-picker';
import { copy } from '@/src/i18n/copy';
import { Button } from '../Button';
import { useSheet } from './sheets';

interface PickerInSheetProps {
  Picker: ComponentType<InlinePickerProps>;
  request: DateRequest;
  onDone(value: Date): void;
}

function PickerInSheet({ Picker, request, onDone }: PickerInSheetProps): ReactNode {
  const [value, setValue] = useState(request.value);
  return (
    <>
      <View className="items-center">
        <Picker {...request} value={value} onChange={setValue} />
      </View>
      <Button label={copy.common.done} onPress={() => onDone(value)} />
    </>
  );
}

/** Asks for a date or a time with the phone's own picker. */
export function usePickDate(): (request: DateRequest) => Promise<Date | null> {
  const { datePicker } = useDevice();
  const openSheet = useSheet();
  if ('openDialog' in datePicker) return datePicker.openDialog;
  return (request) =>
    openSheet<Date>(request.label, (close) => (
      <PickerInSheet Picker={datePicker.Inline} request={request} onDone={close} />
    ));
}
