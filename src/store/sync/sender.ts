import { MAX_BATCH_SIZE, type LogEntry } from '@halewise/core/logs/log';
import { ApiError } from '@/src/api/api-error';
import type { Change } from '../logs/change';
import { deliverDeletion, deliverSaves } from './deliver';
import { itemRefused, itemsRemoved, type OutboxItem } from './outbox-slice';
import { readyItems } from './ready-items';
import type { SyncParts } from './sync-parts';

// This many failures in one round means that the server is in trouble, not an item.
const MAX_FAILURES_PER_ROUND = 3;

/** Work that must be done before an entry can be sent, such as uploading its files. Throws an `ApiError` to wait. */
export type Preparation<Entry = LogEntry> = (entry: Entry, signal: AbortSignal) => Promise<Entry>;

type Batch = [OutboxItem, ...OutboxItem[]];

export interface Sender {
  preparations: Map<string, Preparation>;
  /** Tries each item once, and answers whether none is left to retry. */
  sendRound(signal: AbortSignal): Promise<boolean>;
}

export function createSender({ store, http, cache, view }: SyncParts): Sender {
  const preparations = new Map<string, Preparation>();
  const setbacks = new WeakMap<OutboxItem, number>();
  const setbacksOf = (item: OutboxItem): number => setbacks.get(item) ?? 0;

  // Items with setbacks go last and in ever smaller batches, so one bad item ends up alone and holds up no other.
  function nextBatch(skipped: Set<OutboxItem>): Batch | null {
    const [first, ...others] = readyItems(store.getState().outbox.items)
      .filter((item) => !skipped.has(item))
      .sort((a, b) => setbacksOf(a) - setbacksOf(b));
    if (!first) return null;
    if (first.action === 'delete' || preparations.has(first.kind)) return [first];
    const size = Math.ceil(MAX_BATCH_SIZE / 8 ** setbacksOf(first));
    const isAlike = (item: OutboxItem): boolean =>
      item.kind === first.kind && item.action === 'save' && setbacksOf(item) === setbacksOf(first);
    return [first, ...others.filter(isAlike).slice(0, Math.max(0, size - 1))];
  }

  async function deliver(batch: Batch, signal: AbortSignal): Promise<Change[]> {
    const [first] = batch;
    if (first.action === 'delete') {
      await deliverDeletion(http, first, signal);
      return [...view.childrenOf(first), first].map(({ kind, id }) => ({ kind, id, entry: null }));
    }
    const prepare = preparations.get(first.kind);
    const entries = prepare ? [await prepare(first.entry, signal)] : batch.map(({ entry }) => entry);
    const standing = new Map((await deliverSaves(http, first.kind, entries, signal)).map((entry) => [entry.id, entry]));
    return batch.map(({ kind, id }) => ({ kind, id, entry: standing.get(id) ?? null }));
  }

  async function settle(batch: Batch, changes: Change[]): Promise<void> {
    await cache.apply(changes);
    store.dispatch(itemsRemoved(batch.map(({ ticket }) => ticket)));
    view.refresh(changes);
  }

  async function sendRound(signal: AbortSignal): Promise<boolean> {
    const skipped = new Set<OutboxItem>();
    let failures = 0;
    for (let batch = nextBatch(skipped); batch && failures < MAX_FAILURES_PER_ROUND; batch = nextBatch(skipped)) {
      try {
        await settle(batch, await deliver(batch, signal));
      } catch (error) {
        for (const item of batch) setbacks.set(item, setbacksOf(item) + 1);
        if (!(error instanceof ApiError) || error.status === null || error.status === 401) throw error;
        if (!error.isRefusal) {
          failures += 1;
          for (const item of batch) skipped.add(item);
        } else if (batch.length === 1) {
          store.dispatch(itemRefused({ ticket: batch[0].ticket, refusal: error.message }));
        }
      }
    }
    return failures === 0;
  }

  return { preparations, sendRound };
}
