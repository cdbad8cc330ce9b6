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

/** iOS shows the nearest allowed date without reporting it, and throws when the limits are the wrong way round. */
function withinLimits(request: DateRequest): DateRequest {
  const { value, min, max } = request;
  if (min && max && min > max) return { ...request, value: max, min: max };
  if (min && value < min) return { ...request, value: min };
  if (max && value > max) return { ...request, value: max };
  return request;
}

/** Asks for a date or a time with the phone's own picker. */
export function usePickDate(): (request: DateRequest) => Promise<Date | null> {
  const { datePicker } = useDevice();
  const openSheet = useSheet();
  return (wanted) => {
    const request = withinLimits(wanted);
    if ('openDialog' in datePicker) return datePicker.openDialog(request);
    return openSheet<Date>(request.label, (close) => (
      <PickerInSheet Picker={datePicker.Inline} request={request} onDone={close} />
    ));
  };
}
