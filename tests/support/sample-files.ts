import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Content that starts as its type does, and that no other test's file shares. */
function sample(signature) {
  return (sizeBytes = 200) => {
    const content = Buffer.alloc(sizeBytes);
    content.write(signature + randomUUID(), 'latin1');
    return content;
  };
}

export const samplePdf = sample('%PDF-1.7\n');
export const sampleJpeg = sample('\xff\xd8\xff\xe1');
export const samplePng = sample('\x89PNG\r\n\x1a\n');
export const sampleHeic = sample('\0\0\0\x18ftypheic');
export const sampleText = sample('Dear doctor, ');

// Tests that share a server may remove a file between the listing and the reading.
function contentOf(path) {
  try {
    return readFileSync(path);
  } catch (error) {
    if (['ENOENT', 'EISDIR'].includes(error.code)) return Buffer.alloc(0);
    throw error;
  }
}

/** How many files under a directory hold the start of this sample. */
export function copiesOnDisk(directory, content) {
  const names = readdirSync(directory, { recursive: true });
  return names.filter((name) => contentOf(join(directory, name)).includes(content.subarray(0, 50))).length;
}
