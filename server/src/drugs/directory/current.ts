import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { onlyRow } from '../../database/errors';
import { prepared } from '../../database/prepared';
import { drugDirectoryState } from '../tables';
import { drugOr404, type Directory } from './directory';
import type { Drug } from './drug';
import { readDirectory } from './read-directory';

interface Held {
  /** Null once reading it has failed, so that the next call tries again. */
  revision: string | null;
  latest: Promise<Directory>;
  /** The last directory that was read to the end. */
  ready: Directory | undefined;
}

const heldByDatabase = new WeakMap<Database, Held>();

const currentRevision = prepared((db) =>
  db.select({ revision: drugDirectoryState.revision }).from(drugDirectoryState).prepare('drug_directory_revision'),
);

/** Asks for the revision every time, which is how each server process learns of an import. */
async function followRevision(db: Database): Promise<Held> {
  const { revision } = onlyRow(await currentRevision(db).execute());
  const before = heldByDatabase.get(db);
  if (before?.revision === revision) return before;

  const held: Held = { revision, latest: readDirectory(db), ready: before?.ready };
  held.latest.then(
    (directory) => (held.ready = directory),
    () => (held.revision = null),
  );
  heldByDatabase.set(db, held);
  return held;
}

/**
 * The directory to answer a request from. While an import is being read, it is the one from before, unless that
 * lacks one of `drugIds`: another server process may have offered the new medicine already.
 */
export async function currentDirectory(db: Database, drugIds: string[] = []): Promise<Directory> {
  const { ready, latest } = await followRevision(db);
  return ready && drugIds.every((id) => ready.byId.has(id)) ? ready : latest;
}

export async function currentDrug(db: Database, id: string): Promise<Drug> {
  return drugOr404(await currentDirectory(db, [id]), id);
}

export async function markDirectoryChanged(tx: Database): Promise<void> {
  await tx.update(drugDirectoryState).set({ revision: sql`default` });
}
