import type { Readable } from 'node:stream';
import { mimeOfContent } from '@halewise/core/files/content';
import type { FileRef } from '@halewise/core/files/file';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { foundOr404, Refusal } from '../http/refusal';
import { commitOrUndo } from '../jobs/job';
import type { ServerParts } from '../parts';
import { eraseFilesJob, UNATTACHED_LIFETIME_MS } from './remove';
import { files } from './tables';

const expiryFrom = (now: Date): string => new Date(now.getTime() + UNATTACHED_LIFETIME_MS).toISOString();

export function ownedAmong(ownerId: string, keys: string[]): SQL | undefined {
  return and(eq(files.ownerId, ownerId), inArray(files.key, keys));
}

/** Streams a file to disk. Sending the same key again changes nothing. */
export function storeUpload(parts: ServerParts, ownerId: string, key: string, content: Readable): Promise<FileRef> {
  return parts.files.receive(content, ({ name, sizeBytes, firstBytes, keep }) => {
    const mime = mimeOfContent(firstBytes);
    if (!mime) throw new Refusal(415, 'wrong_type', 'That file is not a JPEG, a PNG or a PDF.');

    // Bytes kept without their row would outlive even the account.
    return commitOrUndo(parts.db, { job: eraseFilesJob, payload: { names: [name] } }, async (tx) => {
      const [added] = await tx
        .insert(files)
        .values({ key, ownerId, storedAs: name, mime, sizeBytes, expiresAt: expiryFrom(parts.now()) })
        .onConflictDoNothing()
        .returning();
      if (added) await keep();
      const isTheirs = ownedAmong(ownerId, [key]);
      return added ?? foundOr404(await tx.select().from(files).where(isTheirs), 'file');
    });
  });
}

/** Gives this person's unattached uploads another day, and answers with the keys that they have yet to upload. */
export async function renewUploads({ db, now }: ServerParts, ownerId: string, keys: string[]): Promise<string[]> {
  await db
    .update(files)
    .set({ expiresAt: expiryFrom(now()) })
    .where(and(ownedAmong(ownerId, keys), isNotNull(files.expiresAt)));
  const held = await db.select({ key: files.key }).from(files).where(ownedAmong(ownerId, keys));
  return keys.filter((key) => !held.some((file) => file.key === key));
}
