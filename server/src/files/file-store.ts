import { mkdir } from 'node:fs/promises';

export interface FileStore {
  directory: string;
}

export async function openFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return { directory };
}
