import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Shelf, Shelves } from '../../files';

async function folderOf(shelf: Shelf): Promise<Directory> {
  const folder = new Directory(Paths.document, shelf);
  if (folder.exists) return folder;
  folder.create();
  // Android's backups are off for the whole app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(new URL(folder.uri).pathname);
  return folder;
}

export const shelves: Shelves = {
  async keep(shelf, name, uri) {
    const kept = new File(await folderOf(shelf), name);
    await new File(uri).move(kept, { overwrite: true });
    return kept.uri;
  },
  async find(shelf, name) {
    const file = new File(await folderOf(shelf), name);
    return file.exists ? file.uri : null;
  },
  list: async (shelf) => (await folderOf(shelf)).list().map(({ name }) => name),
  async remove(shelf, name) {
    const file = new File(await folderOf(shelf), name);
    if (file.exists) file.delete();
  },
};
