import { allLogs } from '@halewise/core/logs/all-logs';
import type { LogEntry } from '@halewise/core/logs/log';
import type { Vault } from '../disk/vault';
import type { Change } from './change';
import { createDeletedIds } from './deleted-ids';
import { createMonthIndex, type Shelf } from './month-index';

const MONTHS_PREFIX = 'log/';
const CURSOR_KEY = 'cursor';
const KINDS = allLogs.map(({ kind }) => kind);

/** How far the server's changes have been pulled. */
export interface Cursor {
  since: number;
  epoch: string | null;
  hasReachedEnd: boolean;
}

const START: Cursor = { since: 0, epoch: null, hasReachedEnd: false };

interface StoredMonth {
  kind: string;
  entries: LogEntry[];
}

/** The entries as the server last confirmed them, on disk by month so that one entry never rewrites the history. */
export interface LogCache {
  load(): Promise<void>;
  get(id: string): LogEntry | undefined;
  wasDeleted(id: string): boolean;
  shelves(): Shelf[];
  /** Resolves once the changes are on disk. */
  apply(changes: Change[]): Promise<void>;
  cursor(): Cursor;
  moveCursor(cursor: Cursor): Promise<void>;
  clear(): Promise<void>;
}

export function createLogCache(vault: Vault): LogCache {
  let index = createMonthIndex();
  let cursor = START;
  const unwritten = new Set<Shelf>();
  const deleted = createDeletedIds(vault);

  function put(change: Change): void {
    for (const shelf of index.put(change)) unwritten.add(shelf);
  }

  function loadEntry(kind: string, entry: LogEntry): void {
    const twin = index.get(entry.id);
    if (!twin) return void index.put({ kind, id: entry.id, entry });
    // The app stopped while this entry was moving between months. Both are rewritten, and the newer version stays.
    put({ kind, id: entry.id, entry });
    if (twin.editedAt > entry.editedAt) put({ kind, id: twin.id, entry: twin });
  }

  return {
    async load() {
      index = createMonthIndex();
      const keys = await vault.keysUnder(MONTHS_PREFIX);
      for (const stored of await Promise.all(keys.map((key) => vault.read<StoredMonth>(key)))) {
        stored?.entries.forEach((entry) => loadEntry(stored.kind, entry));
      }
      await deleted.load();
      // A version that knew fewer logs passed over their changes, so they are pulled again from the start.
      const saved = await vault.read<{ cursor: Cursor; kinds: string[] }>(CURSOR_KEY);
      cursor = saved?.cursor ?? START;
      if (saved && KINDS.some((kind) => !saved.kinds.includes(kind))) cursor = { ...cursor, since: 0 };
    },
    get: (id) => index.get(id),
    wasDeleted: deleted.has,
    shelves: () => index.shelves(),
    async apply(changes) {
      changes.forEach(put);
      for (const shelf of unwritten) {
        const stored: StoredMonth = { kind: shelf.kind, entries: [...shelf.entries.values()] };
        await vault.write(`${MONTHS_PREFIX}${shelf.kind}/${shelf.month}`, stored);
        unwritten.delete(shelf);
      }
      await deleted.add(changes.filter(({ entry }) => !entry).map(({ id }) => id));
    },
    cursor: () => cursor,
    async moveCursor(next) {
      await vault.write(CURSOR_KEY, { cursor: next, kinds: KINDS });
      cursor = next;
    },
    async clear() {
      index = createMonthIndex();
      cursor = START;
      unwritten.clear();
      await vault.removeUnder(CURSOR_KEY);
      await vault.removeUnder(MONTHS_PREFIX);
      await deleted.clear();
    },
  };
}
