import type { CalendarDate } from '../time/calendar';
import type { Reminder, Schedule } from './reminder';

export type Phase = 'current' | 'paused' | 'finished';

export function phaseOf({ active, endDate }: Schedule, today: CalendarDate): Phase {
  if (endDate && endDate < today) return 'finished';
  return active ? 'current' : 'paused';
}

export function byName(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort((a, b) => a.drugName.localeCompare(b.drugName));
}

export interface CurrentMedicine {
  /** The reminder's id. */
  id: string;
  name: string;
  /** Null for a name that was typed and not picked from the directory. */
  drugId: string | null;
  dose: string;
}

/** What a person takes or is about to start, by name. Paused and finished medicines are left out. */
export function currentMedicines(reminders: readonly Reminder[], today: CalendarDate): CurrentMedicine[] {
  return byName(reminders)
    .filter((reminder) => phaseOf(reminder, today) === 'current')
    .map(({ id, drugName, drugId, dose }) => ({ id, name: drugName, drugId: drugId ?? null, dose }));
}
