import { expect, test } from 'vitest';
import { fileNameFor } from './file-name';

test.each([
  ['Ecografía 20 semanas', 'application/pdf', 'Ecografía 20 semanas.pdf'],
  ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
  ['Urea/creatinine: 2.5', 'application/pdf', 'Urea creatinine 2.5.pdf'],
  ['../../notes', 'application/pdf', 'notes.pdf'],
  ['Two\r\nlines', 'image/png', 'Two lines.png'],
  ['???', 'application/pdf', 'file.pdf'],
  ['🩺'.repeat(100), 'application/pdf', `${'🩺'.repeat(60)}.pdf`],
])('%j becomes a name that is safe to save', (title, mime, name) => {
  expect(fileNameFor(title, mime)).toBe(name);
});
