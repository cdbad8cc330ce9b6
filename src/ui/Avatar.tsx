import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './tokens';

/** The first letters of the first and last names, leaving out a doctor's title. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name.replace(/^Dra?\.? /, '').split(/\s+/);
  return [first, others.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

/** The signed-in person's own mark. */
export function Avatar({ name }: { name: string | null }): ReactNode {
  const [initial] = initialsOf(name ?? '');
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-accent">
      <Text variant="strong" color="on-action" maxFontSizeMultiplier={1.3}>
        {initial}
      </Text>
    </View>
  );
}

/** Initials or a step's number, where a row would have its icon. */
export function Monogram({ text, tone = 'accent' }: { text: string; tone?: Tone }): ReactNode {
  return (
    <View aria-hidden className={`h-11 w-11 items-center justify-center rounded-tile ${TINT_CLASSES[tone]}`}>
      <Text variant="strong" color={tone} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}
