import { localDate, localTime } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import type { InlinePickerProps } from '@/src/device/date-picker';
import { useScheme } from '@/src/ui/theme';
import { FONTS } from '@/src/ui/tokens';
import { readPickedText } from '../../stand-ins/typed-date';

const LOOK = {
  padding: 20,
  borderRadius: 20,
  font: `24px ${FONTS.bold}`,
  background: 'var(--card)',
  color: 'var(--ink)',
};

export function DateInput({ mode, value, min, max, onChange }: InlinePickerProps): ReactNode {
  const asText = mode === 'date' ? localDate : localTime;
  return (
    <input
      aria-label="Picker"
      type={mode}
      required
      defaultValue={asText(value)}
      min={min && asText(min)}
      max={max && asText(max)}
      onChange={({ target }) => target.validity.valid && onChange(readPickedText(mode, target.value))}
      style={{ ...LOOK, colorScheme: useScheme() }}
    />
  );
}
