import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Glyph;
  trailingIcon?: Glyph;
  spokenLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, isSelected = false, role = 'button', icon, trailingIcon, spokenLabel } = props;
  const color = isSelected ? 'on-action' : 'ink';
  const look = isSelected ? 'border-action bg-action' : 'border-line bg-card';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-[3px] active:opacity-70"
    >
      <View
        className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-1 ${look}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** Chips on one line that scrolls out to the edges of the page. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-[3px] grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipCloud({ children }: { children: ReactNode }): ReactNode {
  return <View className="-my-[3px] flex-row flex-wrap gap-x-2 gap-y-0.5">{children}</View>;
}

interface ChoiceChipsProps<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice among several. Put it in a `ChipStrip` or a `ChipCloud`. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceChipsProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}
