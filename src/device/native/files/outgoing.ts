import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from '../../files';
import { newFileNamed } from './scratch';

const CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

declare global {
  interface FormData {
    /** React Native streams a part that is given as an address on disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function formWith({ uri, name, mime }: OutgoingFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mime });
  return form;
}

async function copyNamed(name: string, uri: string): Promise<File> {
  const named = newFileNamed(name);
  await new File(uri).copy(named);
  return named;
}

export async function share({ uri, name, mime }: OutgoingFile): Promise<void> {
  await shareAsync((await copyNamed(name, uri)).uri, { mimeType: mime });
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

function unusedName(folder: Directory, wanted: string): string {
  // iOS lists an accented letter as the letter and its accent.
  const taken = new Set(folder.list().map(({ name }) => name.normalize()));
  let name = wanted;
  for (let copy = 2; taken.has(name.normalize()); copy++) name = wanted.replace(/\.\w+$/, ` (${copy})$&`);
  return name;
}

export async function saveCopy({ uri, name }: OutgoingFile): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;

  const named = await copyNamed(unusedName(folder, name), uri);
  try {
    await named.copy(folder);
    return true;
  } catch (error) {
    const partial = folder.list().find((entry) => entry.name === named.name);
    partial?.delete();
    throw error;
  } finally {
    named.delete();
  }
}
