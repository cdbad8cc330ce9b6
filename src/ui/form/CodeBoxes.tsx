import { CODE_LENGTH } from '@halewise/core/users/sign-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Input } from '../Input';
import { Text } from '../Text';

/** Digits that overflow the boxes start a new code. Shifting them in would spend a try on each one. */
function codeAfter(before: string, typed: string): string {
  const digits = typed.replace(/\D/g, '');
  return (digits.length > CODE_LENGTH ? digits.slice(before.length) : digits).slice(0, CODE_LENGTH);
}

/** One real input lies unseen over the boxes, so that pasting and the phone's autofill work. */
export function CodeBoxes({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            className={`h-[62px] flex-1 items-center justify-center rounded-tile border-[1.5px] bg-card ${place === code.length ? 'border-accent' : 'border-line'}`}
          >
            <Text variant="title">{code[place]}</Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={copy.auth.code}
        value={code}
        onChangeText={(typed) => onChange(codeAfter(code, typed))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        className="absolute inset-0"
        style={{ color: 'transparent', fontSize: 1 }}
      />
    </View>
  );
}
