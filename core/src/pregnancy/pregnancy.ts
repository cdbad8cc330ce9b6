import { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { fieldRule } from '../contracts/field-rule';
import { calendarDate } from '../contracts/fields';
import { phoneNumber } from '../contracts/phone-number';
import { defineLog, entryFields } from '../logs/log';
import { earliestDateAt, futureDateErrors } from '../time/anywhere';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { dueDateOf, gestationDays } from './gestation';

export const MAX_LMP_AGE_DAYS = 300;
const MAX_SCAN_CORRECTION_DAYS = 12 * 7;
export const MAX_DAYS_BORN_LATE = 6 * 7;
export const MAX_BABIES = 6;

const LMP_TOO_OLD = { lmpDate: `The last period cannot be more than ${MAX_LMP_AGE_DAYS} days ago.` };

const WEIGHT_RANGE = 'A weight must be between 25 and 300 kg (55 and 661 lb).';
export const motherWeightKg = z.number({ error: 'Enter your weight.' }).min(25, WEIGHT_RANGE).max(300, WEIGHT_RANGE);

const HEIGHT_RANGE = 'A height must be between 100 and 230 cm (40 and 90 in).';
const motherHeightCm = z.number().min(100, HEIGHT_RANGE).max(230, HEIGHT_RANGE);

const pregnancyFields = z.object({
  ...entryFields,
  lmpDate: calendarDate,
  /** The date that a scan gave. It replaces the one counted from the last period. */
  scanDueDate: calendarDate.optional(),
  dueDate: calendarDate,
  status: z.enum(['active', 'delivered', 'ended']),
  deliveryDate: calendarDate.nullish(),
  endedOn: calendarDate.optional(),
  expectedBabies: z.number().int().min(1).max(MAX_BABIES).optional(),
  heightCm: motherHeightCm.optional(),
  startWeightKg: motherWeightKg.optional(),
  /** Her maternity unit's number. */
  carePhone: phoneNumber.optional(),
  /** The day booked for the first visit. Each visit names the one after it. */
  firstVisit: calendarDate.optional(),
});
export type Pregnancy = z.infer<typeof pregnancyFields>;

function datingErrors({ lmpDate, scanDueDate, status, deliveryDate, endedOn }: Pregnancy): FieldErrors | null {
  const dueDate = dueDateOf({ lmpDate, scanDueDate });
  if (Math.abs(daysBetween(dueDateOf({ lmpDate }), dueDate)) > MAX_SCAN_CORRECTION_DAYS) {
    return { scanDueDate: 'That is more than 12 weeks from the date that your last period gives. Check both.' };
  }
  if (status === 'delivered' && !deliveryDate) return { deliveryDate: 'Choose the day of the birth.' };
  if (deliveryDate && (deliveryDate < lmpDate || daysBetween(dueDate, deliveryDate) > MAX_DAYS_BORN_LATE)) {
    return { deliveryDate: 'The birth must be after the last period, and at most six weeks after the due date.' };
  }
  return endedOn && endedOn < lmpDate ? { endedOn: 'That is before the last period.' } : null;
}

/** The limits on the last period when a pregnancy is started, on a phone that knows its own date. */
export function lmpErrors(lmpDate: CalendarDate, today: CalendarDate): FieldErrors | null {
  if (lmpDate > today) return { lmpDate: 'The last period cannot be in the future.' };
  return daysBetween(lmpDate, today) > MAX_LMP_AGE_DAYS ? LMP_TOO_OLD : null;
}

/** Whether it is still within 300 days, by the last period or by a scan. */
export function mayBeUnderWay({ lmpDate, dueDate }: Pick<Pregnancy, 'lmpDate' | 'dueDate'>, on: CalendarDate): boolean {
  return Math.min(daysBetween(lmpDate, on), gestationDays(dueDate, on)) <= MAX_LMP_AGE_DAYS;
}

export const pregnancyLog = defineLog({
  kind: 'pregnancy',
  path: '/pregnancies',
  entry: pregnancyFields.check(fieldRule(datingErrors)),
  dateOf: ({ lmpDate }) => lmpDate,
  errorsAt({ lmpDate, dueDate, status, deliveryDate, endedOn }, madeAt) {
    // However long ago it began, a pregnancy can always be closed.
    const isTooOld = status === 'active' && !mayBeUnderWay({ lmpDate, dueDate }, earliestDateAt(madeAt));
    return isTooOld ? LMP_TOO_OLD : futureDateErrors({ lmpDate, deliveryDate, endedOn }, madeAt);
  },
  // The end of one pregnancy must reach the server before the start of the next.
  isOrdered: true,
});

/** For the logs whose entries belong to one pregnancy. */
export const underPregnancy = {
  log: pregnancyLog,
  idOf: ({ pregnancyId }: { pregnancyId: string }): string => pregnancyId,
};

/** Null while it goes on. One that was closed without a date ended on the day it was closed. */
export function endOf({ status, deliveryDate, endedOn, editedAt }: Pregnancy): CalendarDate | null {
  return status === 'active' ? null : (deliveryDate ?? endedOn ?? editedAt.slice(0, 10));
}

export function activePregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return pregnancies.findLast(({ status }) => status === 'active');
}
