import type { LogEntry } from '@halewise/core/logs/log';
import { monthOf, type Change } from './change';

/** One month of one log. */
export interface Shelf {
  kind: string;
  month: string;
  entries: Map<string, LogEntry>;
}

/** Entries by id and by month, so that a change costs the same however long the history is. */
export interface MonthIndex {
  get(id: string): LogEntry | undefined;
  /** Applies a change, and answers with the shelves it touched: where the entry is now, then where it was. */
  put(change: Change): Shelf[];
  shelves(): Shelf[];
}

export function createMonthIndex(): MonthIndex {
  const shelves = new Map<string, Shelf>();
  const shelfById = new Map<string, Shelf>();

  function shelfFor(kind: string, month: string): Shelf {
    const key = `${kind}/${month}`;
    const shelf = shelves.get(key) ?? { kind, month, entries: new Map() };
    shelves.set(key, shelf);
    return shelf;
  }

  return {
    get: (id) => shelfById.get(id)?.entries.get(id),
    put({ kind, id, entry }) {
      const previous = shelfById.get(id);
      previous?.entries.delete(id);
      if (!entry) {
        shelfById.delete(id);
        return previous ? [previous] : [];
      }
      const shelf = shelfFor(kind, monthOf(kind, entry));
      shelf.entries.set(id, entry);
      shelfById.set(id, shelf);
      return previous ? [shelf, previous] : [shelf];
    },
    shelves: () => [...shelves.values()],
  };
}
