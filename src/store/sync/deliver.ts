import { noContent } from '@halewise/core/contracts/fields';
import type { LogEntry } from '@halewise/core/logs/log';
import { z } from 'zod';
import { ApiError } from '@/src/api/api-error';
import type { Http } from '@/src/api/http';
import { logOf } from '../logs/change';
import type { OutboxItem } from './outbox-slice';

/** Saves entries of one log, and answers with the version of each that now stands. A deleted one is absent. */
export async function deliverSaves(
  http: Http,
  kind: string,
  entries: LogEntry[],
  signal: AbortSignal,
): Promise<LogEntry[]> {
  const log = logOf({ kind });
  const entry: z.ZodType<LogEntry> = log.entry;
  const answer = z.object({ items: z.array(entry) });
  const saved = await http.request({
    method: 'POST',
    url: `${log.path}/batch`,
    data: { items: entries },
    answer,
    signal,
  });
  return saved.items;
}

export async function deliverDeletion(http: Http, item: OutboxItem, signal: AbortSignal): Promise<void> {
  try {
    await http.request({ method: 'DELETE', url: `${logOf(item).path}/${item.id}`, answer: noContent, signal });
  } catch (error) {
    const wasNeverSent = error instanceof ApiError && error.code === 'not_found';
    if (!wasNeverSent) throw error;
  }
}
