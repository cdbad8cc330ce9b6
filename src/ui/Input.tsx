import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors, useScheme } from './theme';

// No line height and no fixed height: either clips Manrope's descenders in an input.
const VARIANTS = {
  body: { classes: 'font-regular text-[15px]', maxScale: 2 },
  heading: { classes: 'font-heavy text-[20px]', maxScale: 1.6 },
  display: { classes: 'font-heavy text-[40px]', maxScale: 1.1 },
};

export interface InputProps extends TextInputProps {
  variant?: keyof typeof VARIANTS;
  ref?: Ref<TextInput>;
}

/** Bare text entry in our type. The fields in `form/` give it a frame, a label and an error. */
export function Input({ variant = 'body', className = '', ...props }: InputProps): ReactNode {
  const colors = useColors();
  const { classes, maxScale } = VARIANTS[variant];
  return (
    <TextInput
      className={`min-w-0 text-ink outline-none ${classes} ${className}`}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.caption}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      {...props}
    />
  );
}
