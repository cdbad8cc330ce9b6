import { documentLog } from '@halewise/core/documents/document';
import { fileNameFor } from '@halewise/core/files/file-name';
import type { ExportedFile, Paper } from '@halewise/core/privacy/fhir/document-reference';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { facilities } from '../../facilities/tables';
import type { FileStore } from '../../files/file-store';
import { files } from '../../files/tables';
import { readEntries } from '../../logs/read';
import { hospitalRecords } from '../../records/tables';
import { textEntry, type ZipEntry } from './zip';

type FileRow = typeof files.$inferSelect;
type PlacedFile = FileRow & ExportedFile;

/** Gives each file a readable path of its own, also on a disk that ignores letter case. */
function filePlacer(): (folder: string, title: string, file: FileRow) => PlacedFile {
  const taken = new Set<string>();
  return (folder, title, file) => {
    const wanted = `${folder}/${fileNameFor(title.normalize(), file.mime)}`;
    let path = wanted;
    for (let copy = 2; taken.has(path.toLowerCase()); copy++) path = wanted.replace(/\.\w+$/, ` (${copy})$&`);
    taken.add(path.toLowerCase());
    return { ...file, path };
  };
}

/** A person's documents and the records that still stand, and every file of theirs. */
export async function readPapers(db: Database, userId: string): Promise<{ papers: Paper[]; files: PlacedFile[] }> {
  const place = filePlacer();
  const documents = await readEntries(db, userId, documentLog);
  const owned = await db.select().from(files).where(eq(files.ownerId, userId));
  const ownedByKey = new Map(owned.map((file) => [file.key, file]));

  const { id, type, title, issuedAt, publishedAt } = hospitalRecords;
  const records = await db
    .select({ id, kind: type, title, date: issuedAt, author: facilities.name, file: files })
    .from(hospitalRecords)
    .innerJoin(facilities, eq(facilities.id, hospitalRecords.facilityId))
    .innerJoin(files, eq(files.key, hospitalRecords.fileKey))
    .where(eq(hospitalRecords.patientId, userId))
    .orderBy(publishedAt);

  const papers = [
    ...documents.map((document) => ({
      ...document,
      author: document.doctorName,
      files: document.files
        .flatMap(({ key }) => ownedByKey.get(key) ?? [])
        .map((file) => place('documents', `${document.date} ${document.title}`, file)),
    })),
    ...records.map(({ file, ...record }) => ({
      ...record,
      files: [place('records', `${record.date} ${record.title}`, file)],
    })),
  ];
  const unattached = owned.filter(({ documentId }) => !documentId).map((file) => place('uploads', 'Upload', file));
  return { papers, files: [...papers.flatMap((paper) => paper.files), ...unattached] };
}

/** One file that has gone must not cost the person all the rest, so a note takes its place. */
export async function fileEntry(store: FileStore, { path, storedAs }: PlacedFile): Promise<ZipEntry> {
  try {
    return { path, content: await store.read(storedAs), compressionLevel: 0 };
  } catch (error) {
    const isGone = error instanceof Error && 'code' in error && error.code === 'ENOENT';
    if (!isGone) throw error;
    return textEntry(`${path} is missing.txt`, 'The server no longer holds this file.\n');
  }
}
