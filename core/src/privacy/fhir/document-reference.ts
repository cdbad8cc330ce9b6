import type { DocumentKind } from '../../documents/document';
import type { FileRef } from '../../files/file';
import type { RecordType } from '../../records/record';
import type { CalendarDate } from '../../time/calendar';
import { referenceTo, type Resource } from './resource';

export interface ExportedFile extends FileRef {
  /** Where it is in the zip. */
  path: string;
}

/** One of the person's own documents, or a record that a facility published. */
export interface Paper {
  id: string;
  kind: DocumentKind | RecordType;
  title: string;
  date: CalendarDate;
  author?: string | null;
  files: ExportedFile[];
}

const KINDS: Record<Paper['kind'], string> = {
  prescription: 'Prescription',
  history: 'Medical history',
  other: 'Personal document',
  lab_report: 'Laboratory report',
  invoice: 'Invoice',
};

export function documentReference(patientId: string, { id, kind, title, date, author, files }: Paper): Resource {
  const content = files.map(({ mime, sizeBytes, path }) => ({
    attachment: { contentType: mime, url: encodeURI(path), size: sizeBytes, title, creation: date },
  }));
  return {
    resourceType: 'DocumentReference',
    id,
    status: 'current',
    type: { text: KINDS[kind] },
    subject: referenceTo(patientId),
    author: author ? [{ display: author }] : undefined,
    description: title,
    // FHIR requires an attachment, even of a document that is only a note.
    content: content.length > 0 ? content : [{ attachment: { title, creation: date } }],
  };
}
