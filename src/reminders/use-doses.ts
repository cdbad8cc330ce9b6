import { ADHERENCE_DAYS } from '@halewise/core/reminders/adherence';
import type { DoseEvent } from '@halewise/core/reminders/doses';
import { addDays, type CalendarDate } from '@halewise/core/time/calendar';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { useMemo } from 'react';
import { useNow, useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import { selectDoseEvents } from './dose-logs';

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
