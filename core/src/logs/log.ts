import { v5 as nameBasedUuid } from 'uuid';
import type { z } from 'zod';
import type { FieldErrors } from '../contracts/error';
import { id, instant } from '../contracts/fields';

export const MAX_BATCH_SIZE = 500;

/** What every entry carries. Of two versions of one entry, the later `editedAt` wins everywhere. */
export const entryFields = { id, editedAt: instant };

export interface LogEntry {
  id: string;
  editedAt: string;
}

/** One of a person's own logs: kept on their phones, written offline, and synchronised through the server. */
export interface Log<Entry extends LogEntry = LogEntry> {
  /** Names the log in the database and on the phone's disk, so it never changes. */
  kind: string;
  path: `/${string}`;
  entry: z.ZodType<Entry> & z.ZodObject;
  /** The date or instant that orders an entry and files it under a month. A short log without dates leaves it out. */
  dateOf?(entry: Entry): string;
  /** An entry that has a parent is sent after it, and deleted with it. */
  parent?: { log: Log; idOf(entry: Entry): string | undefined };
  /** Rules that depend on the time. `madeAt` is when the entry was made, which may be long before it is sent. */
  errorsAt?(entry: Entry, madeAt: Date): FieldErrors | null;
  /** Writes reach the server in the order made, even for different entries. */
  isOrdered?: boolean;
}

export function defineLog<Entry extends LogEntry>(log: Log<Entry>): Log<Entry> {
  return log;
}

export function sortKeyOf<Entry extends LogEntry>(log: Log<Entry>, entry: Entry): string {
  return log.dateOf?.(entry) ?? '';
}

/**
 * The id of an entry that two phones could both mean, such as today's 08:00 dose.
 * A deletion is final, so such an entry is cleared by saving an empty version of it, never by deleting it.
 */
export function naturalId(ownerId: string, log: Log, naturalKey: string): string {
  return nameBasedUuid(`${log.kind}/${naturalKey}`, ownerId);
}
