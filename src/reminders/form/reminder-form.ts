import { plainName } from '@halewise/core/my-medicines/plain-name';
import { parseDecimal } from '@halewise/core/numbers/decimal';
import { checkedSchedule, EVERY_WEEKDAY, type Schedule } from '@halewise/core/reminders/reminder';
import type { CalendarDate } from '@halewise/core/time/calendar';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const RHYTHMS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;
type Rhythm = (typeof RHYTHMS)[number];

export interface ReminderValues extends Pick<Schedule, 'drugName' | 'dose' | 'times' | 'days' | 'active'> {
  /** The directory's medicine that the name came from. */
  picked: Pick<Schedule, 'drugName' | 'drugId' | 'labelSetId'>;
  rhythm: Rhythm;
  everyDays: string;
  dailyLimit: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

export type ReminderControl = Control<ReminderValues, unknown, Schedule>;
export type ReminderFormHandle = UseFormReturn<ReminderValues, unknown, Schedule>;

/** A strength or a note may be added to a picked name. Any other word may make it another medicine: Tylenol PM. */
export function isStillPicked(name: string, picked: ReminderValues['picked']): boolean {
  return Boolean(picked.drugId) && plainName(name) === plainName(picked.drugName);
}

function rhythmOf({ dailyLimit, everyDays, days }: Schedule): Rhythm {
  if (dailyLimit) return 'asNeeded';
  if (everyDays) return 'interval';
  return days.length === EVERY_WEEKDAY.length ? 'daily' : 'weekdays';
}

export function valuesOf(schedule: Schedule): ReminderValues {
  const { drugName, drugId, labelSetId, dose, times, days, everyDays, dailyLimit, startDate, endDate, active } =
    schedule;
  const rhythm = rhythmOf(schedule);
  return {
    drugName,
    picked: { drugName, drugId, labelSetId },
    dose,
    rhythm,
    times,
    days: rhythm === 'weekdays' ? days : [],
    everyDays: String(everyDays ?? ''),
    dailyLimit: String(dailyLimit ?? ''),
    startDate,
    endDate: endDate ?? null,
    active,
  };
}

/** Leaves out the fields that the chosen rhythm hides. Text that is no number is left for the contract to refuse. */
export function scheduleOf({ picked, rhythm, ...values }: ReminderValues): Schedule {
  return {
    ...(isStillPicked(values.drugName, picked) && picked),
    ...values,
    times: rhythm === 'asNeeded' ? [] : values.times,
    days: rhythm === 'weekdays' ? values.days : EVERY_WEEKDAY,
    everyDays: rhythm === 'interval' ? (parseDecimal(values.everyDays) ?? NaN) : null,
    dailyLimit: rhythm === 'asNeeded' ? (parseDecimal(values.dailyLimit) ?? NaN) : null,
  };
}

export const reminderForm = z.transform(scheduleOf).pipe(checkedSchedule);
