import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { SECOND_MS } from '@halewise/core/time/durations';
import { useEffect, useReducer } from 'react';
import { useDevice } from './context';

/** The time, and a new render at each interval and whenever the app comes back to the front. */
export function useNow(intervalMs = 30 * SECOND_MS): Date {
  const device = useDevice();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  useEffect(() => device.watchForeground(tick), [device]);

  return device.now();
}

export function useToday(): CalendarDate {
  return localDate(useNow());
}
