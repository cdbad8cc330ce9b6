import type { Log, LogEntry } from '@halewise/core/logs/log';
import type { Services } from '@/src/store/services';
import type { AppState } from '@/src/store/store';
import type { WantedNotice } from './plan';

/** How the list of unsent entries names one, and where it can be mended. */
export interface EntrySummary {
  title: string;
  editUrl?: string;
}

export interface EntryDescriber {
  kind: string;
  describe(entry: LogEntry): EntrySummary;
}

export function describeEntries<Entry extends LogEntry>(
  log: Log<Entry>,
  describe: (entry: Entry) => EntrySummary,
): EntryDescriber {
  return { kind: log.kind, describe };
}

/** What a feature does apart from its screens. It also runs in the background, where nothing is mounted. */
export interface PhoneFeature {
  /** The notifications that should be pending, from the person's data and the time alone. */
  notices?(state: AppState, now: Date): WantedNotice[];
  /** Called once, before the stored data is opened. */
  attach?(services: Services): void;
  describers?: EntryDescriber[];
}
