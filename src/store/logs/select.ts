import { sortKeyOf, type Log, type LogEntry } from '@halewise/core/logs/log';
import type { LogsState, Months } from './logs-slice';

const NO_MONTHS = {};

/** The same object until that log changes, so it serves as a memo's key. */
export function selectMonths<Entry extends LogEntry>(state: { logs: LogsState }, log: Log<Entry>): Months<Entry> {
  // Only entries that met this log's contract are filed under its kind.
  return (state.logs[log.kind] ?? NO_MONTHS) as Months<Entry>;
}

function inOrder<Entry>(months: Months<Entry>): [string, readonly Entry[]][] {
  return Object.entries(months).sort(([a], [b]) => (a < b ? -1 : 1));
}

/** A whole log, oldest first. For a growing log, prefer a range. */
export function allEntries<Entry>(months: Months<Entry>): Entry[] {
  return inOrder(months).flatMap(([, entries]) => entries);
}

export function selectEntries<Entry extends LogEntry>(state: { logs: LogsState }, log: Log<Entry>): Entry[] {
  return allEntries(selectMonths(state, log));
}

/** The entries from one date or instant to another, both included, oldest first. Other months are never read. */
export function entriesBetween<Entry extends LogEntry>(
  log: Log<Entry>,
  months: Months<Entry>,
  from: string,
  to: string,
): Entry[] {
  return Object.keys(months)
    .filter((month) => month >= from.slice(0, 7) && month <= to)
    .sort()
    .flatMap((month) => months[month] ?? [])
    .filter((entry) => {
      const key = sortKeyOf(log, entry);
      return key >= from && key <= to;
    });
}

export function findNewest<Entry>(months: Months<Entry>, matches: (entry: Entry) => boolean): Entry | undefined {
  for (const [, entries] of inOrder(months).reverse()) {
    const found = entries.findLast(matches);
    if (found) return found;
  }
  return undefined;
}
