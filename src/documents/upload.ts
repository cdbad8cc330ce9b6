import type { PersonalDocument } from '@halewise/core/documents/document';
import { missingFiles } from '@/src/api/files';
import { uploadFile } from '@/src/files/transfer';
import type { Services } from '@/src/store/services';
import { reportUpload } from './upload-progress';

/**
 * A file that neither side holds was taken out on another phone, or lost when the server went back to a backup.
 * Each one dates this version a millisecond earlier, so that it gives way to a phone that still has the file.
 */
function withoutFiles(document: PersonalDocument, goneKeys: string[]): PersonalDocument {
  return {
    ...document,
    editedAt: new Date(Date.parse(document.editedAt) - goneKeys.length).toISOString(),
    files: document.files.filter(({ key }) => !goneKeys.includes(key)),
  };
}

/** Uploads the files that the server lacks. It asks on every try, since the server clears away what waits too long. */
export async function withFilesUploaded(
  services: Services,
  document: PersonalDocument,
  signal: AbortSignal,
): Promise<PersonalDocument> {
  const keys = document.files.map(({ key }) => key);
  const missingKeys = await missingFiles(services.http, keys, signal);
  const missing = document.files.filter(({ key }) => missingKeys.includes(key));
  const goneKeys: string[] = [];

  try {
    for (const [place, file] of missing.entries()) {
      const onProgress = (progress: number): void =>
        reportUpload({ documentId: document.id, progress: (place + progress) / missing.length });
      const wasHeld = await uploadFile(services, 'documents', file, { signal, onProgress });
      if (!wasHeld) goneKeys.push(file.key);
    }
  } finally {
    reportUpload(null);
  }
  return withoutFiles(document, goneKeys);
}
