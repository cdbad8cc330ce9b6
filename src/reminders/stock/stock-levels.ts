import { reminderLog } from '@halewise/core/reminders/reminder';
import { stockLevel, stockLog, type StockLevel } from '@halewise/core/reminders/stock';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '@/src/store/hooks';
import { selectEntries } from '@/src/store/logs/select';
import { ofReminder, selectDoseLogs, type LogsOnly } from '../dose-logs';

/** By reminder id, for the medicines whose stock is counted. */
export const selectStockLevels = createSelector(
  (state: LogsOnly) => state.logs,
  (logs) => {
    const reminders = selectEntries({ logs }, reminderLog);
    const levels = new Map<string, StockLevel>();
    for (const { reminderId, count } of selectEntries({ logs }, stockLog)) {
      const reminder = reminders.find(({ id }) => id === reminderId);
      if (!reminder || !count) continue;
      // Last night's dose may have been taken after the count.
      const { marks } = selectDoseLogs({ logs }, addDays(localDate(new Date(count.countedAt)), -1));
      levels.set(reminderId, stockLevel(count, reminder, ofReminder(marks, reminderId)));
    }
    return levels;
  },
);

export function useStockLevel(reminderId: string): StockLevel | undefined {
  return useAppSelector(selectStockLevels).get(reminderId);
}
