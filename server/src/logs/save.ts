import type { FieldErrors } from '@halewise/core/contracts/error';
import type { Log, LogEntry } from '@halewise/core/logs/log';
import type { Database } from '../database/connect';
import { violates } from '../database/errors';
import { conflict, invalid, notFound } from '../http/refusal';
import { findEntries } from './read';
import { deleteEntryTree, retireId, withLogsLocked, writeEntries } from './write';

/** An entry as a caller sends it: `editedAt` and the `Filled` fields may be left to the server. */
export type Sent<Entry extends LogEntry, Filled extends keyof Entry = never> = Omit<Entry, Filled | 'editedAt'> &
  Partial<Pick<Entry, Filled>> & { id: string; editedAt?: string };

/** What the server does for one log beyond storing it. */
export interface LogHooks<Entry extends LogEntry> {
  /** What to tell the person when a write breaks the named database constraint. */
  conflicts?: Record<string, string>;
  /** Runs in the writing transaction, for the entries that were really stored. Throwing undoes the write. */
  afterSave?(tx: Database, ownerId: string, stored: Entry[]): Promise<void>;
  afterDelete?(tx: Database, ownerId: string, deleted: Entry): Promise<void>;
}

export interface Write<Entry> {
  entries: Entry[];
  /** Entries sent with no time of edit. A repeat of one could not be told from an edit, so they only create. */
  createOnlyIds: string[];
}

function refuseUntimely<Entry extends LogEntry>(log: Log<Entry>, entries: Entry[]): void {
  for (const entry of entries) {
    const errors: FieldErrors | null | undefined = log.errorsAt?.(entry, new Date(entry.editedAt));
    if (errors) throw invalid(errors);
  }
}

function newestOfEach<Entry extends LogEntry>(entries: Entry[]): Entry[] {
  const newest = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.editedAt > (newest.get(entry.id)?.editedAt ?? '')) newest.set(entry.id, entry);
  }
  return [...newest.values()];
}

async function withLivingParent<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  { parent }: Log<Entry>,
  entries: Entry[],
): Promise<Entry[]> {
  if (!parent) return entries;
  const parentIds = entries.flatMap((entry) => parent.idOf(entry) ?? []);
  const parents = await findEntries(db, ownerId, parent.log, parentIds);
  if (parentIds.some((id) => !parents.has(id))) throw notFound(parent.log.kind);
  return entries.filter((entry) => {
    const parentId = parent.idOf(entry);
    return !parentId || parents.get(parentId);
  });
}

/** Saves entries, and answers with the version of each that now stands. Those that were deleted are left out. */
export async function saveEntries<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  { entries, createOnlyIds }: Write<Entry>,
  hooks: LogHooks<Entry>,
): Promise<Entry[]> {
  refuseUntimely(log, entries);

  async function save(tx: Database): Promise<Entry[]> {
    const living = await withLivingParent(tx, ownerId, log, newestOfEach(entries));
    const storedIds = await writeEntries(tx, ownerId, log, living, createOnlyIds);
    const stored = living.filter(({ id }) => storedIds.has(id));
    await hooks.afterSave?.(tx, ownerId, stored);

    const outdatedIds = living.map(({ id }) => id).filter((id) => !storedIds.has(id));
    const standing = await findEntries(tx, ownerId, log, outdatedIds);
    return living.map((entry) => (storedIds.has(entry.id) ? entry : standing.get(entry.id))).filter((entry) => !!entry);
  }

  try {
    // A lone statement is atomic by itself, and saves three trips to the database.
    return await (log.parent || hooks.afterSave ? withLogsLocked(db, ownerId, save) : save(db));
  } catch (error) {
    const broken = Object.entries(hooks.conflicts ?? {}).find(([constraint]) => violates(error, constraint));
    throw broken ? conflict('conflict', broken[1]) : error;
  }
}

export async function deleteEntry<Entry extends LogEntry>(
  db: Database,
  ownerId: string,
  log: Log<Entry>,
  id: string,
  hooks: LogHooks<Entry>,
): Promise<void> {
  const wasKnown = await withLogsLocked(db, ownerId, async (tx) => {
    const entry = (await findEntries(tx, ownerId, log, [id])).get(id);
    if (entry === undefined) await retireId(tx, ownerId, log, id);
    if (entry) {
      await deleteEntryTree(tx, ownerId, log, id);
      await hooks.afterDelete?.(tx, ownerId, entry);
    }
    return entry !== undefined;
  });
  if (!wasKnown) throw notFound('entry');
}
