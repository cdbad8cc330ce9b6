import { logsByKind } from '@halewise/core/logs/all-logs';
import { changesPage, type ChangesPage } from '@halewise/core/logs/changes';
import { parentOf, type Change } from '../logs/change';
import { statusChanged } from '../status-slice';
import { lostItemsQueued, type OutboxItem } from './outbox-slice';
import type { SyncParts } from './sync-parts';

/** A newer server may have logs that this version does not know. They are passed over. */
function knownChanges({ items }: ChangesPage): Change[] {
  return items.flatMap(({ kind, id, entry }) => {
    const log = logsByKind.get(kind);
    return log ? { kind, id, entry: entry === null ? null : log.entry.parse(entry) } : [];
  });
}

/** The server has gone back to a backup, and may have lost entries that it once confirmed. */
async function startOver({ store, flush, cache, newTicket }: SyncParts): Promise<void> {
  const unsentIds = new Set(store.getState().outbox.items.map(({ id }) => id));
  const writes = cache
    .shelves()
    .flatMap(({ kind, entries }) =>
      [...entries].map(([id, entry]): OutboxItem => ({ ticket: newTicket(), action: 'save', kind, id, entry })),
    )
    .filter(({ id }) => !unsentIds.has(id))
    .sort((a, b) => (a.entry.editedAt < b.entry.editedAt ? -1 : 1));
  store.dispatch(lostItemsQueued(writes));
  await flush();
  await cache.moveCursor({ ...cache.cursor(), since: 0, epoch: null });
}

/** A backup also holds entries that have been deleted since. Answers whether any of these was one. */
async function deleteAgain({ store, flush, cache, newTicket }: SyncParts, changes: Change[]): Promise<boolean> {
  const deletions = changes.flatMap(({ kind, id, entry }): OutboxItem[] => {
    if (!entry || !cache.wasDeleted(id)) return [];
    // A child goes with its parent. Deleted by itself, a visit would take its readings too.
    const parent = parentOf(kind, entry);
    return parent && cache.wasDeleted(parent.id) ? [] : [{ ticket: newTicket(), action: 'delete', kind, id, entry }];
  });
  if (deletions.length === 0) return false;
  store.dispatch(lostItemsQueued(deletions));
  await flush();
  return true;
}

/** Brings in what other phones wrote. Each page reaches the disk before the cursor moves past it. */
export async function pullChanges(parts: SyncParts, signal: AbortSignal): Promise<'pulled' | 'more to send'> {
  const { store, http, cache, view } = parts;
  for (let hasMore = true; hasMore;) {
    const { since, epoch, hasReachedEnd } = cache.cursor();
    const page = await http.request({ url: '/changes', params: { since }, answer: changesPage, signal });
    const wasRestored = page.nextCursor < since || (epoch !== null && page.epoch !== epoch);
    if (wasRestored) {
      await startOver(parts);
      return 'more to send';
    }

    const changes = knownChanges(page);
    const hasDeletionsToSend = await deleteAgain(parts, changes);
    hasMore = page.hasMore;
    await cache.apply(changes);
    view.refresh(changes);
    await cache.moveCursor({ since: page.nextCursor, epoch: page.epoch, hasReachedEnd: hasReachedEnd || !hasMore });
    if (hasDeletionsToSend) return 'more to send';
  }
  store.dispatch(statusChanged({ hasHistory: true }));
  return 'pulled';
}
