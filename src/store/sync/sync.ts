import type { Log, LogEntry } from '@halewise/core/logs/log';
import { MINUTE_MS, SECOND_MS } from '@halewise/core/time/durations';
import { oneAtATime } from '../one-at-a-time';
import { statusChanged } from '../status-slice';
import { pullChanges } from './pull';
import { createSender, type Preparation } from './sender';
import type { SyncParts } from './sync-parts';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

export interface Sync {
  /** Sends the outbox, then pulls changes. It never throws: a failure shows in the status and is retried. */
  run(): Promise<void>;
  /** Cuts off the run under way and any retry, and resolves once nothing more will be written. */
  interrupt(): Promise<void>;
  prepareBeforeSending<Entry extends LogEntry>(log: Log<Entry>, prepare: Preparation<Entry>): void;
}

export function createSync(parts: SyncParts): Sync {
  const { store, token } = parts;
  const sender = createSender(parts);
  let underWay: { controller: AbortController; outcome: Promise<boolean> } | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  function maySync(): boolean {
    const { session, status } = store.getState();
    return status.storage === 'open' && status.isOnline && session.user?.role === 'patient' && token.current() !== null;
  }

  async function sendAndPull(signal: AbortSignal): Promise<boolean> {
    const isAllSent = await sender.sendRound(signal);
    const outcome = await pullChanges(parts, signal);
    return outcome === 'more to send' ? sendAndPull(signal) : isAllSent;
  }

  const run = oneAtATime(async () => {
    clearTimeout(retryTimer);
    if (!maySync()) return;

    const controller = new AbortController();
    underWay = { controller, outcome: sendAndPull(controller.signal).catch(() => false) };
    const isDone = await underWay.outcome;
    if (controller.signal.aborted) return;

    store.dispatch(statusChanged({ hasSyncFailed: !isDone }));
    if (!isDone) retryTimer = setTimeout(() => void run(), retryMs);
    retryMs = isDone ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
  });

  return {
    run,
    async interrupt() {
      clearTimeout(retryTimer);
      underWay?.controller.abort();
      await underWay?.outcome;
    },
    prepareBeforeSending(log, prepare) {
      sender.preparations.set(log.kind, (entry, signal) => prepare(log.entry.parse(entry), signal));
    },
  };
}
