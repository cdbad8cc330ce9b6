import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { DownloadRefused, type Scratch } from '../../files';

const OWN_FOLDER = 'scratch';
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
// expo-file-system gives the server's status only in the words of its error.
const STATUS_IN_ERROR = /response has status:? (\d+)/;

/** A place for a file that leaves the app under this name. Another app may read it after the share sheet has closed. */
export function newFileNamed(name: string): File {
  const folder = new Directory(scratch.newUri());
  folder.create();
  // expo-file-system leaves `[`, `]` and `^` unescaped in a name, and Android then refuses the address.
  return new File(`${folder.uri}/${encodeURIComponent(name)}`);
}

export const scratch: Scratch = {
  newUri() {
    const folder = new Directory(Paths.cache, OWN_FOLDER);
    folder.create({ idempotent: true });
    return new File(folder, randomUUID()).uri;
  },
  async download(url, uri, options) {
    try {
      await File.downloadFileAsync(url, new File(uri), options);
    } catch (error) {
      const status = STATUS_IN_ERROR.exec(String(error))?.[1];
      throw status ? new DownloadRefused(Number(status)) : error;
    }
  },
  async inspect(uri, byteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, firstBytes: handle.readBytes(Math.min(byteCount, file.size)) };
    } finally {
      handle.close();
    }
  },
  async toJpeg(uri, { maxPixels, quality }) {
    const editor = ImageManipulator.manipulate(uri);
    const original = await editor.renderAsync();
    const scale = Math.min(1, Math.sqrt(maxPixels / (original.width * original.height)));
    const fitted = await editor.resize({ width: Math.round(original.width * scale) }).renderAsync();
    const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // Each holds tens of megabytes that the garbage collector does not see.
    for (const bitmap of [editor, original, fitted]) bitmap.release();
    return saved.uri;
  },
  async discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async clear() {
    for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
