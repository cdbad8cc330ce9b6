import type { FileRef } from '@halewise/core/files/file';
import { fileNameFor } from '@halewise/core/files/file-name';
import { useEffect } from 'react';
import { useDevice } from '@/src/device/context';
import { SHELVES, type Files, type Shelf } from '@/src/device/files';

export type FileId = Pick<FileRef, 'key' | 'mime'>;

export const shelfName = ({ key, mime }: FileId): string => fileNameFor(key, mime);

/** Removes from a shelf every file but those wanted. With `among`, it looks at those names alone. */
export async function keepOnly({ shelves }: Files, shelf: Shelf, wanted: FileId[], among?: string[]): Promise<void> {
  const wantedNames = new Set(wanted.map(shelfName));
  for (const name of among ?? (await shelves.list(shelf))) {
    if (!wantedNames.has(name)) await shelves.remove(shelf, name);
  }
}

/** Removes what was only in passing when the app last stopped. */
export async function removePassingFiles(files: Files): Promise<void> {
  await files.scratch.clear();
  await keepOnly(files, 'borrowed', []);
}

export async function removeAllFiles(files: Files): Promise<void> {
  await files.scratch.clear();
  for (const shelf of SHELVES) await keepOnly(files, shelf, []);
}

/** A patient's file stays on a staff phone only while the screen that needs it is open. */
export function useBorrowedShelf(): Shelf {
  const { files } = useDevice();
  useEffect(() => () => void keepOnly(files, 'borrowed', []), [files]);
  return 'borrowed';
}
