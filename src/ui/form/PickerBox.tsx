import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Icon, type Glyph } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { boxClasses, Labelled } from './field';

interface PickerBoxProps {
  label: string;
  /** The chosen value in words. */
  shown: string | null | undefined;
  icon: Glyph;
  onPress(): void;
  onClear?(): void;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** A field whose value is picked somewhere else: in a sheet, a dialog or a map. */
export function PickerBox(props: PickerBoxProps): ReactNode {
  const { label, shown, icon, onPress, onClear, placeholder = copy.common.choose, hint, error } = props;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={`${label}: ${shown || placeholder}`}
          onPress={() => onPress()}
          className={`flex-1 flex-row items-center gap-2 py-3.5 active:opacity-70 ${boxClasses({ hasError: Boolean(error) })}`}
        >
          <Text color={shown ? 'ink' : 'caption'} className="flex-1">
            {shown || placeholder}
          </Text>
          <Icon icon={icon} color="caption" size={18} />
        </Pressable>
        {onClear && shown ? <RoundButton icon={X} label={copy.common.clear(label)} onPress={onClear} /> : null}
      </View>
    </Labelled>
  );
}
