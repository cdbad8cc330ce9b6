import { logsByKind } from '@halewise/core/logs/all-logs';
import { sortKeyOf, type Log, type LogEntry } from '@halewise/core/logs/log';

export interface EntryRef {
  kind: string;
  id: string;
}

/** An entry's new state: null when it is gone. */
export interface Change extends EntryRef {
  entry: LogEntry | null;
}

export function logOf({ kind }: Pick<EntryRef, 'kind'>): Log {
  const log = logsByKind.get(kind);
  if (!log) throw new Error(`The log "${kind}" is not listed in allLogs`);
  return log;
}

export function parentOf(kind: string, entry: LogEntry): EntryRef | null {
  const { parent } = logOf({ kind });
  const id = parent?.idOf(entry);
  return parent && id ? { kind: parent.log.kind, id } : null;
}

/** `YYYY-MM`, or empty in a log without dates. */
export function monthOf(kind: string, entry: LogEntry): string {
  return sortKeyOf(logOf({ kind }), entry).slice(0, 7);
}
