import { sortKeyOf, type LogEntry } from '@halewise/core/logs/log';
import type { AppStore } from '../store';
import type { OutboxItem } from '../sync/outbox-slice';
import { logOf, parentOf, type EntryRef } from './change';
import type { LogCache } from './log-cache';
import { monthsChanged } from './logs-slice';
import { createMonthIndex, type Shelf } from './month-index';

/** Keeps the store's logs equal to the cache with the outbox laid over it. */
export interface LogView {
  get(id: string): LogEntry | undefined;
  /** Works these entries out again, after a change to the cache or the outbox. */
  refresh(refs: EntryRef[]): void;
  showEverything(): void;
  /** Everything that hangs from an entry, whether stored or still unsent. */
  childrenOf(ref: EntryRef): EntryRef[];
  clear(): void;
}

function oldestFirst({ kind, entries }: Shelf): LogEntry[] {
  const log = logOf({ kind });
  return [...entries.values()]
    .map((entry) => ({ entry, key: sortKeyOf(log, entry) + entry.id }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ entry }) => entry);
}

export function createLogView(store: AppStore, cache: LogCache): LogView {
  let shown = createMonthIndex();

  function visibleEntry({ kind, id }: EntryRef, unsent: Map<string, OutboxItem>): LogEntry | null {
    const item = unsent.get(id);
    const entry = item?.entry ?? cache.get(id);
    if (!entry || item?.action === 'delete') return null;
    const parent = parentOf(kind, entry);
    // A parent that is not here yet is on a later page of the pull.
    const isParentKnown = parent && (unsent.has(parent.id) || cache.get(parent.id));
    return isParentKnown && !visibleEntry(parent, unsent) ? null : entry;
  }

  function refresh(refs: EntryRef[]): void {
    const unsent = new Map(store.getState().outbox.items.map((item) => [item.id, item]));
    const touched = new Set<Shelf>();
    for (const { kind, id } of refs) {
      const entry = visibleEntry({ kind, id }, unsent);
      if (entry === (shown.get(id) ?? null)) continue;
      for (const shelf of shown.put({ kind, id, entry })) touched.add(shelf);
    }
    if (touched.size === 0) return;

    const months: Record<string, Record<string, LogEntry[]>> = {};
    for (const shelf of touched) (months[shelf.kind] ??= {})[shelf.month] = oldestFirst(shelf);
    store.dispatch(monthsChanged(months));
  }

  function known(isWanted: (kind: string) => boolean): (EntryRef & { entry: LogEntry })[] {
    const stored = cache
      .shelves()
      .filter(({ kind }) => isWanted(kind))
      .flatMap(({ kind, entries }) => [...entries.values()].map((entry) => ({ kind, id: entry.id, entry })));
    return [...stored, ...store.getState().outbox.items.filter(({ kind }) => isWanted(kind))];
  }

  function childrenOf(parent: EntryRef): EntryRef[] {
    const candidates = known((kind) => logOf({ kind }).parent?.log.kind === parent.kind);
    return candidates.filter(({ kind, entry }) => parentOf(kind, entry)?.id === parent.id);
  }

  return {
    get: (id) => shown.get(id),
    refresh,
    showEverything: () => refresh(known(() => true)),
    childrenOf,
    clear() {
      shown = createMonthIndex();
    },
  };
}
