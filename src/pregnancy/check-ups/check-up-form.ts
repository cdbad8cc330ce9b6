import { calendarDate } from '@halewise/core/contracts/fields';
import { checkUp, type CheckUp } from '@halewise/core/pregnancy/check-up';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { z } from 'zod';
import { formatNumber } from '@/src/i18n/format';
import { optionalTypedNumber } from '@/src/ui/form/typed-number';

/** The fields that a visit and a postnatal check share. Their limits are checked by the log, on saving. */
export const checkUpForm = z.object({
  date: calendarDate,
  bpSys: optionalTypedNumber,
  bpDia: optionalTypedNumber,
  notes: checkUp.shape.notes.unwrap(),
});
export type TypedCheckUp = z.input<typeof checkUpForm>;

export function typedOrBlank(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value) : '';
}

export function typedCheckUp(date: CalendarDate, saved?: CheckUp): TypedCheckUp {
  return {
    date: saved?.date ?? date,
    bpSys: typedOrBlank(saved?.bpSys),
    bpDia: typedOrBlank(saved?.bpDia),
    notes: saved?.notes ?? '',
  };
}
