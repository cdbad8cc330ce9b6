import { ADHERENCE_DAYS } from '@halewise/core/reminders/adherence';
import { unmarkedDoses } from '@halewise/core/reminders/alarms';
import { inDoseOrder, roundsOf, type DoseEvent, type Round } from '@halewise/core/reminders/doses';
import type { Reminder } from '@halewise/core/reminders/reminder';
import { addDays, localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { useMemo } from 'react';
import { useNow, useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import { selectDoseEvents, selectDoseLogs } from './dose-logs';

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

/** The nearest doses of these medicines that are neither marked nor missed. */
export function useNextRound(reminders: readonly Reminder[]): Round | undefined {
  const logs = useAppSelector((state) => state.logs);
  const now = useNow();
  const sinceYesterday = selectDoseLogs({ logs }, addDays(localDate(now), -1));
  return roundsOf(inDoseOrder(unmarkedDoses({ ...sinceYesterday, reminders }, now)))[0];
}
