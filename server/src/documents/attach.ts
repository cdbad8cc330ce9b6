import type { PersonalDocument } from '@halewise/core/documents/document';
import { and, eq, isNull, notInArray, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { removeFiles } from '../files/remove';
import { files } from '../files/tables';
import { ownedAmong } from '../files/upload';
import { invalid, notFound } from '../http/refusal';

export function removeDocumentFiles(tx: Database, ownerId: string, id: string, keptKeys: string[] = []): Promise<void> {
  const isInDocument = sql`${files.ownerId} = ${ownerId} and ${files.documentId} = ${id}`;
  return removeFiles(tx, sql`${isInDocument} and ${notInArray(files.key, keptKeys)}`);
}

/** Attaches the owner's uploads that a document lists, and removes the files that it no longer does. */
export async function attachFiles(tx: Database, ownerId: string, document: PersonalDocument): Promise<void> {
  const keys = document.files.map(({ key }) => key);
  const attached = await tx
    .update(files)
    .set({ documentId: document.id, expiresAt: null })
    .where(and(ownedAmong(ownerId, keys), or(isNull(files.documentId), eq(files.documentId, document.id))))
    .returning();

  for (const listed of document.files) {
    const file = attached.find(({ key }) => key === listed.key);
    if (!file) throw notFound('file');
    if (file.mime !== listed.mime || file.sizeBytes !== listed.sizeBytes) {
      throw invalid({ files: 'A file differs in type or size from the one that was uploaded.' });
    }
  }
  await removeDocumentFiles(tx, ownerId, document.id, keys);
}
