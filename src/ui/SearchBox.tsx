import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Icon } from './Icon';
import { Input } from './Input';

// Typed text scrolls when it is too long, but a placeholder is cut.
const MAX_SCALE = { typed: 1.6, placeholder: 1.3 };

interface SearchBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchBox({ label, value, onChange, autoFocus, className = '' }: SearchBoxProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-2 rounded-sheet border border-line bg-card pl-4 ${className}`}>
      <Icon icon={Search} color="caption" size={18} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        maxFontSizeMultiplier={value === '' ? MAX_SCALE.placeholder : MAX_SCALE.typed}
        returnKeyType="search"
        className="min-h-11 flex-1 py-1"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={copy.common.clearSearch}
          onPress={() => onChange('')}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={X} color="caption" size={18} />
        </Pressable>
      )}
    </View>
  );
}
