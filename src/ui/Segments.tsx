import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Option } from './option';
import { Text } from './Text';

interface SegmentsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between two or three views of one screen. */
export function Segments<Value>({ options, value, onChange }: SegmentsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-sheet bg-line p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-sheet px-1 active:opacity-70 ${isSelected ? 'bg-card' : 'bg-line'}`}
          >
            <Text
              variant="strong"
              color={isSelected ? 'ink' : 'secondary'}
              className="text-center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
