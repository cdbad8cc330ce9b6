import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

export function referencePath(file) {
  if (!process.env.REFERENCE_DIR) throw new Error('Set REFERENCE_DIR to the folder that holds the public data sets.');
  return join(process.env.REFERENCE_DIR, file);
}

/** The rows of a reference table, with numbers as numbers and empty cells as null. */
export function referenceRows(file) {
  const text = readFileSync(referencePath(file), 'utf8');
  return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}
