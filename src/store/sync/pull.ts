import { logsByKind } from '@halewise/core/logs/all-logs';
import { changesPage, type ChangesPage } from '@halewise/core/logs/changes';
import type { Change } from '../logs/change';
import { statusChanged } from '../status-slice';
import type { SyncParts } from './sync-parts';

/** A newer server may have logs that this version does not know. They are passed over. */
function knownChanges({ items }: ChangesPage): Change[] {
  return items.flatMap(({ kind, id, entry }) => {
    const log = logsByKind.get(kind);
    return log ? { kind, id, entry: entry === null ? null : log.entry.parse(entry) } : [];
  });
}

/** Brings in what other phones wrote. Each page reaches the disk before the cursor moves past it. */
export async function pullChanges({ store, http, cache, view }: SyncParts, signal: AbortSignal): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { since, hasReachedEnd } = cache.cursor();
    const page = await http.request({ url: '/changes', params: { since }, answer: changesPage, signal });
    const changes = knownChanges(page);
    hasMore = page.hasMore;

    await cache.apply(changes);
    view.refresh(changes);
    await cache.moveCursor({ since: page.nextCursor, hasReachedEnd: hasReachedEnd || !hasMore });
  }
  store.dispatch(statusChanged({ hasHistory: true }));
}
