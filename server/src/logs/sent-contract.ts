import type { Log, LogEntry } from '@halewise/core/logs/log';
import { z } from 'zod';
import type { Sent } from './save';

/** A log's contract, its checks included, with `editedAt` and the fields that the server fills made optional. */
export function sentContract<Entry extends LogEntry, Filled extends keyof Entry & string>(
  log: Log<Entry>,
  filled: Filled[],
): z.ZodType<Sent<Entry, Filled>> {
  const entry: z.ZodObject = log.entry;
  const optional = ['editedAt', ...filled].map((field) => [field, z.optional(entry.shape[field])] as const);
  const sent: z.ZodType = entry.safeExtend(Object.fromEntries(optional));
  // Zod cannot follow field names that are only known at run time.
  return sent as z.ZodType<Sent<Entry, Filled>>;
}
