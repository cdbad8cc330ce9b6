import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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

/** Scrolls the strip that a chip is in, if any, to bring this point of it to the middle. */
const CentreStripOn = createContext<((x: number) => void) | null>(null);

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, isSelected = false, role = 'button', icon, trailingIcon, spokenLabel } = props;
  const color = isSelected ? 'on-action' : 'ink';
  const look = isSelected ? 'border-action bg-action' : 'border-line bg-card';
  const centreStripOn = use(CentreStripOn);
  const [middle, setMiddle] = useState<number>();
  useEffect(() => {
    if (isSelected && middle !== undefined) centreStripOn?.(middle);
  }, [isSelected, middle, centreStripOn]);

  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={({ nativeEvent: { layout } }) => setMiddle(layout.x + layout.width / 2)}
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

/** Chips on one line that scrolls out to the edges of the page. The chosen one is kept in view. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const strip = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const animated = !useReducedMotion();
  const centreOn = useCallback(
    (x: number) => strip.current?.scrollTo({ x: Math.max(0, x - width / 2), animated }),
    [width, animated],
  );
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-[3px] grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      <CentreStripOn value={centreOn}>{children}</CentreStripOn>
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
