import { vitalsOf, type Measured } from '@halewise/core/pregnancy/check-up';
import type { Contact, ContactStatus } from '@halewise/core/pregnancy/contacts';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { formatValues, formatWithUnit } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';

/** Each is empty when it was not measured. */
export function formatMeasured(measured: Measured): { pressure: string; temperature: string } {
  const { bp, temp } = vitalsOf(measured);
  return { pressure: bp ? formatValues(bp) : '', temperature: temp ? formatWithUnit(temp) : '' };
}

export function describeProgress(contacts: { status: ContactStatus }[]): string {
  return copy.pregnancy.checkUp.doneCount(contacts.filter(({ status }) => status === 'done').length, contacts.length);
}

/** "from 1 February" until a contact's time begins, and then "by 7 February". */
export function describeWindow({ dueFrom, dueBy }: Contact<unknown, unknown>, today: CalendarDate): string {
  const { from, by } = copy.pregnancy.checkUp;
  return dueFrom > today ? from(formatDate(dueFrom, 'dayMonth')) : by(formatDate(dueBy, 'dayMonth'));
}
