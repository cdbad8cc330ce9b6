import { z } from 'zod';
import { calendarDate, requiredText, text } from '../contracts/fields';
import { fileRef, MAX_FILES } from '../files/file';
import { defineLog, entryFields } from '../logs/log';

export const documentKind = z.enum(['prescription', 'history', 'other'], { error: 'Choose a kind.' });
export type DocumentKind = z.infer<typeof documentKind>;

export const documentFile = fileRef.extend({ name: text(200).optional() });
export type DocumentFile = z.infer<typeof documentFile>;

export const personalDocument = z.object({
  ...entryFields,
  kind: documentKind,
  title: requiredText(120, 'Give it a title.'),
  date: calendarDate,
  doctorName: text(100).nullish(),
  notes: text(4000).optional(),
  files: z
    .array(documentFile)
    .max(MAX_FILES, `A document holds ${MAX_FILES} files at most.`)
    .refine((files) => new Set(files.map(({ key }) => key)).size === files.length, 'A file is listed twice.'),
});
export type PersonalDocument = z.infer<typeof personalDocument>;

export const documentLog = defineLog({
  kind: 'document',
  path: '/documents',
  entry: personalDocument,
  dateOf: ({ date }) => date,
});
