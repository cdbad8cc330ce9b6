import { localMoment } from '@halewise/core/time/calendar';
import type { DateRequest } from '@/src/device/date-picker';
import { ANY_DAY } from '@/src/i18n/format';

/** Reads `YYYY-MM-DD` or `HH:mm`, as the stand-ins for the date picker take them. */
export function readPickedText(mode: DateRequest['mode'], typed: string): Date {
  return mode === 'date' ? localMoment(typed) : localMoment(ANY_DAY, typed);
}
