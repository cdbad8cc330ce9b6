import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

const VARIANTS = {
  primary: { classes: 'border-action bg-action', color: 'on-action' },
  secondary: { classes: 'border-line bg-card', color: 'ink' },
  quiet: { classes: 'border-transparent bg-transparent', color: 'ink' },
  destructive: { classes: 'border-transparent bg-transparent', color: 'danger' },
  critical: { classes: 'border-critical bg-critical', color: 'white' },
  onCritical: { classes: 'border-white bg-white', color: 'critical' },
  onPicture: { classes: 'border-white bg-white', color: 'black' },
  whiteOutline: { classes: 'border-white bg-transparent', color: 'white' },
  whiteQuiet: { classes: 'border-transparent bg-transparent', color: 'white' },
} as const;

const SIZES = { small: 'min-h-11 px-4', regular: 'min-h-[52px] px-5', large: 'min-h-[60px] px-5' };

// Any larger, and two pinned buttons would cover half of a small screen.
const MAX_LABEL_SCALE = 1.6;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** What a screen reader says, when the label alone does not tell which of several buttons this is. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isBusy, isDisabled, className = '' } = props;
  const { classes, color } = VARIANTS[variant];
  const colors = useColors();
  const state = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-sheet border py-2 active:opacity-70 ${SIZES[size]} ${classes} ${state} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={18} />}
      <Text variant="strong" color={color} className="shrink text-center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, each with `className="grow"`. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
