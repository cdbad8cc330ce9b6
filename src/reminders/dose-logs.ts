import { doseEvents, type DoseEvent, type DoseLogs } from '@halewise/core/reminders/doses';
import { markLog } from '@halewise/core/reminders/mark';
import { reminderLog, versionLog } from '@halewise/core/reminders/reminder';
import type { Slot } from '@halewise/core/reminders/slots';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { entriesBetween, selectEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';

export type LogsOnly = Pick<AppState, 'logs'>;

const NO_END = '9999-12-31';

export function selectDoseLogs(state: LogsOnly, from: CalendarDate, to = NO_END): DoseLogs {
  return {
    reminders: selectEntries(state, reminderLog),
    versions: selectEntries(state, versionLog),
    marks: entriesBetween(markLog, selectMonths(state, markLog), from, to),
  };
}

export function selectDoseEvents(state: LogsOnly, from: CalendarDate, to: CalendarDate, now: Date): DoseEvent[] {
  return doseEvents(selectDoseLogs(state, from, to), from, to, now);
}

export function selectUnmarkedAt(state: LogsOnly, { date, time }: Slot, now: Date): DoseEvent[] {
  return selectDoseEvents(state, date, date, now).filter((dose) => dose.time === time && dose.markId === null);
}

export function ofReminder<Entry extends { reminderId: string }>(entries: readonly Entry[], id: string): Entry[] {
  return entries.filter(({ reminderId }) => reminderId === id);
}
