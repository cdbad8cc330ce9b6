import { InputError } from '@halewise/core/contracts/input-error';
import type { Log, LogEntry } from '@halewise/core/logs/log';

/** A draft as a whole entry made at `madeAt`. Throws an `InputError` when it breaks its log's rules. */
export function checkedEntry<Entry extends LogEntry>(log: Log<Entry>, draft: object, madeAt: Date): Entry {
  const parsed = log.entry.safeParse({ ...draft, editedAt: madeAt.toISOString() });
  if (!parsed.success) throw InputError.fromIssues(parsed.error.issues);
  const errors = log.errorsAt?.(parsed.data, madeAt);
  if (errors) throw new InputError(errors);
  return parsed.data;
}
