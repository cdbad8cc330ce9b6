import { ADHERENCE_DAYS } from '@halewise/core/reminders/adherence';
import { doseEvents, type DoseEvent, type DoseLogs } from '@halewise/core/reminders/doses';
import { markLog } from '@halewise/core/reminders/mark';
import { reminderLog, versionLog } from '@halewise/core/reminders/reminder';
import type { Slot } from '@halewise/core/reminders/slots';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { useMemo } from 'react';
import { useNow, useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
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

export function useDoseEvents(from: CalendarDate, to: CalendarDate): DoseEvent[] {
  const logs = useAppSelector((state) => state.logs);
  const minute = Math.floor(useNow().getTime() / MINUTE_MS);
  return useMemo(() => selectDoseEvents({ logs }, from, to, new Date(minute * MINUTE_MS)), [logs, from, to, minute]);
}

/** The doses that adherence is counted over, up to the end of today. */
export function useRecentDoses(): DoseEvent[] {
  const today = useToday();
  return useDoseEvents(addDays(today, 1 - ADHERENCE_DAYS), today);
}

export function ofReminder<Entry extends { reminderId: string }>(entries: readonly Entry[], id: string): Entry[] {
  return entries.filter(({ reminderId }) => reminderId === id);
}
