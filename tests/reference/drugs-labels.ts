import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { medicineEntry } from '@halewise/core/drugs/medicine';
import { readDataFolder } from '@halewise/server/bundled/data-files';
import { referencePath, referenceRows } from '@/tests/support/reference';

export const medicines = [...readDataFolder('medicines', medicineEntry)].map(([id, entry]) => ({ id, ...entry }));

export const labelIndex = referenceRows('drugs/label-index.csv');

export const ingredientsOf = (row) => row.ingredients?.split('|') ?? [];

export const keyOf = (ingredients) => [...ingredients].sort().join('|');

function recordsIn(file) {
  const lines = gunzipSync(readFileSync(referencePath(`drugs/${file}`))).toString();
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** The files hold sections in three shapes. */
function sectionsOf(record) {
  if (Array.isArray(record.sections)) return record.sections;
  return Object.entries(record.sections ?? record)
    .filter(([, text]) => record.sections || Array.isArray(text))
    .map(([title, text]) => ({
      title,
      text: [text]
        .flat()
        .join(' ')
        .replace(/<\/?[a-z][^>]*>/g, ' '),
    }));
}

/** Every copy's sections, by set id. */
export function readLabelSections() {
  const labels = new Map();
  for (const record of [...new Set(labelIndex.map(({ file }) => file))].flatMap(recordsIn)) {
    labels.set(record.set_id, [...(labels.get(record.set_id) ?? []), ...sectionsOf(record)]);
  }
  return labels;
}
