import { reminderLog, type Reminder } from '@halewise/core/reminders/reminder';
import { useLocalSearchParams } from 'expo-router';
import { useEntry } from '@/src/store/logs/hooks';

/** The reminder that the screen's address names, unless it is gone. */
export function useRoutedReminder(): Reminder | undefined {
  return useEntry(reminderLog, useLocalSearchParams<{ id: string }>().id);
}
