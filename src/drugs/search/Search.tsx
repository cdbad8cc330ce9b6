import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/src/ui/SearchBox';
import { useDebounced } from '@/src/ui/use-debounced';

interface SearchProps {
  label: string;
  /** Opens the keyboard, and holds the sheet's height so that the box does not jump as results come and go. */
  isInSheet?: boolean;
  /** Given the text once typing has paused, and the text as it stands. */
  children(settled: string, typed: string): ReactNode;
}

export function Search({ label, isInSheet, children }: SearchProps): ReactNode {
  const [text, setText] = useState('');
  const typed = text.trim();
  const settled = useDebounced(typed);
  return (
    <View className={`gap-3 ${isInSheet ? 'min-h-[560px]' : ''}`}>
      <SearchBox label={label} value={text} onChange={setText} autoFocus={isInSheet} />
      {children(typed && settled, typed)}
    </View>
  );
}
