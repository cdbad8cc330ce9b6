import { count } from './plural';

export const documents = {
  title: 'My documents',
  add: 'Add a document',
  edit: 'Edit document',
  save: 'Save document',
  saved: 'Document saved',
  stillPreparing: 'Your files are still being prepared. Save again in a moment.',
  all: 'All',
  kinds: { prescription: 'Prescription', history: 'Medical history', other: 'Other' },
  filters: { prescription: 'Prescriptions', history: 'History', other: 'Other' },
  fields: {
    title: 'Title',
    titleExample: 'Such as “Eye test”',
    kind: 'Kind',
    date: 'Date',
    doctor: 'Doctor',
    notes: 'Notes',
  },
  fileCount: (files: number): string => count(files, 'file'),
  noFiles: 'Attach a photo or a PDF',
  fileOf: (place: number, files: number): string => `File ${place} of ${files}`,
  previousFile: 'Previous file',
  nextFile: 'Next file',
  unsent: 'Saved on this phone, and waiting to sync.',
  empty: {
    title: 'Keep your papers here',
    message: 'Photograph a prescription or add a letter from your doctor. Only you can open them.',
  },
  noMatch: { title: 'Nothing matches', message: 'Try other words, or choose All.' },
  delete: 'Delete document',
  deleted: 'Document deleted',
  deleteQuestion: {
    title: 'Delete this document?',
    message: 'It and its files will be removed from all your phones and from Halewise. This cannot be undone.',
    yes: 'Delete',
  },
};
