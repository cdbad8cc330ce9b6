import { del, get, keys, set } from 'idb-keyval';
import { DownloadRefused, type Files, type OutgoingFile, type PickedFile } from '@/src/device/files';
import { REFUSING_KEY } from '../keys';
import { chooseFiles, offerDownload } from './browser-files';
import { PastedScanner } from './PastedScanner';
import { PdfPages } from './PdfPages';
import { storeOfThisPhone } from './storage';

const kept = storeOfThisPhone('files');
const inScratch = new Map<string, Blob>();
const newUri = (): string => `scratch:${crypto.randomUUID()}`;

function hold(content: Blob): string {
  const uri = newUri();
  inScratch.set(uri, content);
  return uri;
}

async function read(uri: string): Promise<Blob> {
  return inScratch.get(uri) ?? (await fetch(uri)).blob();
}

async function pick(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return (await chooseFiles({ accept, multiple })).map((file) => ({ uri: hold(file), name: file.name }));
}

async function download({ uri, name }: OutgoingFile): Promise<void> {
  offerDownload(name, await read(uri));
}

export const files: Files = {
  pickers: {
    mayUseCamera: async () => !sessionStorage.getItem(REFUSING_KEY),
    camera: () => pick('image/*', false),
    gallery: () => pick('image/*', true),
    files: ({ types, multiple }) => pick(types.join(), multiple),
  },
  scratch: {
    newUri,
    async download(url, uri, { headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new DownloadRefused(response.status);
      inScratch.set(uri, await response.blob());
    },
    async inspect(uri, byteCount) {
      const content = await read(uri);
      return { sizeBytes: content.size, firstBytes: new Uint8Array(await content.slice(0, byteCount).arrayBuffer()) };
    },
    async toJpeg(uri, { maxPixels, quality }) {
      const picture = await createImageBitmap(await read(uri));
      const scale = Math.min(1, Math.sqrt(maxPixels / (picture.width * picture.height)));
      const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
      canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
      return hold(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
    discard: async (uri) => void inScratch.delete(uri),
    clear: async () => inScratch.clear(),
  },
  shelves: {
    async keep(shelf, name, uri) {
      const content = await read(uri);
      await set(`${shelf}/${name}`, content, kept);
      inScratch.delete(uri);
      return URL.createObjectURL(content);
    },
    async find(shelf, name) {
      const content = await get<Blob>(`${shelf}/${name}`, kept);
      return content ? URL.createObjectURL(content) : null;
    },
    list: async (shelf) => (await keys<string>(kept)).flatMap((key) => key.split(`${shelf}/`)[1] ?? []),
    remove: (shelf, name) => del(`${shelf}/${name}`, kept),
  },
  async formWith({ uri, name }) {
    const form = new FormData();
    form.append('file', await read(uri), name);
    return form;
  },
  saveCopy: (file) => download(file).then(() => true),
  share: download,
  PdfView: PdfPages,
  Scanner: PastedScanner,
};
