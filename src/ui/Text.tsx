import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Large type grows less with the phone's text size, so that a number is never cut.
const VARIANTS = {
  hero: { classes: 'font-heavy text-hero', color: 'ink', maxScale: 1.1 },
  display: { classes: 'font-heavy text-display', color: 'ink', maxScale: 1.2 },
  title: { classes: 'font-heavy text-title', color: 'ink', maxScale: 1.3 },
  greeting: { classes: 'font-heavy text-greeting', color: 'ink', maxScale: 1.3 },
  heading: { classes: 'font-heavy text-heading', color: 'ink', maxScale: 1.6 },
  strong: { classes: 'font-bold text-body', color: 'ink', maxScale: 2 },
  body: { classes: 'font-regular text-body', color: 'secondary', maxScale: 2 },
  label: { classes: 'font-bold text-small', color: 'caption', maxScale: 2 },
  caption: { classes: 'font-regular text-small', color: 'caption', maxScale: 2 },
} as const;

const COLORS = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  caption: 'text-caption',
  'on-action': 'text-on-action',
  accent: 'text-accent',
  danger: 'text-danger',
  caution: 'text-caution',
  rose: 'text-rose',
  violet: 'text-violet',
  blue: 'text-blue',
  critical: 'text-critical',
  white: 'text-white',
  black: 'text-black',
  mist: 'text-mist',
};

export type TextColor = keyof typeof COLORS;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({ variant = 'body', color, className = '', ...props }: TextProps): ReactNode {
  const look = VARIANTS[variant];
  const classes = `${look.classes} ${COLORS[color ?? look.color]} ${className}`;
  return <NativeText className={classes} maxFontSizeMultiplier={look.maxScale} {...props} />;
}
