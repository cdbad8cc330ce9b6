import { InputError } from '@halewise/core/contracts/input-error';
import { naturalId, type Log, type LogEntry } from '@halewise/core/logs/log';
import type { DataDevice } from '@/src/device/device';
import { copy } from '@/src/i18n/copy';
import type { PersistedStore } from '../store';
import { itemsQueued, itemsRemoved, type OutboxItem } from '../sync/outbox-slice';
import type { Sync } from '../sync/sync';
import type { EntryRef } from './change';
import { checkedEntry } from './checked-entry';
import type { LogView } from './log-view';

export type Draft<Entry extends LogEntry> = Omit<Entry, 'editedAt'> & { id: string };

/**
 * Writes to the person's own logs. A write shows at once; its promise resolves when the outbox is on disk.
 * An entry that breaks its log's rules throws an `InputError` that names the fields.
 */
export interface LogWriter {
  save<Entry extends LogEntry>(log: Log<Entry>, draft: Draft<Entry>): Promise<void>;
  saveMany<Entry extends LogEntry>(log: Log<Entry>, drafts: Draft<Entry>[]): Promise<void>;
  /** Deletes an entry and everything that hangs from it, for good. */
  remove(log: Log, id: string): Promise<void>;
  /** The id of the signed-in person's entry with this natural key. */
  idFor(log: Log, naturalKey: string): string;
  retry(item: OutboxItem): Promise<void>;
  /** Gives up an unsent write. If that leaves no entry, what hangs from it goes too. */
  discard(item: OutboxItem): Promise<void>;
}

interface WriterParts extends Pick<PersistedStore, 'store' | 'flush'> {
  device: DataDevice;
  view: LogView;
  sync: Sync;
}

export function createLogWriter({ device, store, flush, view, sync }: WriterParts): LogWriter {
  function ownerId(): string {
    const { user } = store.getState().session;
    if (!user) throw new Error('Nobody is signed in');
    return user.id;
  }

  function checked<Entry extends LogEntry>(log: Log<Entry>, draft: Draft<Entry>): Entry {
    // An edit must be newer than the version it was made from, even when another phone's clock runs ahead.
    const shownAt = view.get(draft.id)?.editedAt;
    const madeAt = new Date(Math.max(device.now().getTime(), shownAt ? Date.parse(shownAt) + 1 : 0));
    return checkedEntry(log, draft, madeAt);
  }

  function dropUnsent(refs: EntryRef[]): void {
    const ids = new Set(refs.map(({ id }) => id));
    const items = store.getState().outbox.items.filter(({ id }) => ids.has(id));
    store.dispatch(itemsRemoved(items.map(({ ticket }) => ticket)));
  }

  async function commit(refs: EntryRef[]): Promise<void> {
    view.refresh(refs);
    try {
      await flush();
    } catch {
      throw new InputError({ root: copy.common.diskFailed });
    } finally {
      void sync.run();
    }
  }

  function queue(writes: Omit<OutboxItem, 'ticket'>[]): void {
    ownerId();
    store.dispatch(itemsQueued(writes.map((write) => ({ ...write, ticket: device.randomId() }))));
  }

  async function saveMany<Entry extends LogEntry>(log: Log<Entry>, drafts: Draft<Entry>[]): Promise<void> {
    const entries = drafts.map((draft) => checked(log, draft));
    const writes = entries.map((entry) => ({ kind: log.kind, id: entry.id, action: 'save' as const, entry }));
    queue(writes);
    await commit(writes);
  }

  return {
    save: (log, draft) => saveMany(log, [draft]),
    saveMany,
    async remove({ kind }, id) {
      const entry = view.get(id);
      if (!entry) return;
      const children = view.childrenOf({ kind, id });
      dropUnsent(children);
      queue([{ kind, id, action: 'delete', entry }]);
      await commit([{ kind, id }, ...children]);
    },
    idFor: (log, naturalKey) => naturalId(ownerId(), log, naturalKey),
    async retry(item) {
      const latest = store.getState().outbox.items.findLast(({ id }) => id === item.id);
      if (latest && item.refusal) queue([{ ...latest, refusal: undefined }]);
      await commit([item]);
    },
    async discard(item) {
      const children = view.childrenOf(item);
      dropUnsent([item]);
      view.refresh([item]);
      if (!view.get(item.id)) dropUnsent(children);
      await commit(children);
    },
  };
}
