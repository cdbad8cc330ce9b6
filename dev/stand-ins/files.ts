import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DownloadRefused, type Files, type OutgoingFile, type PickedFile } from '@/src/device/files';
import { PdfView, Scanner } from './file-views';
import { signal, type Signal } from './signal';

export interface NamedContent {
  name: string;
  content: Buffer;
}

export interface FilesStandIn extends Files {
  /** Every file in the app's own storage, by its address. */
  held: Map<string, Buffer>;
  saved: NamedContent[];
  shared: NamedContent[];
  /** What the next picker, or the camera, hands over. */
  toPick: Signal<NamedContent[]>;
  isCameraAllowed: Signal<boolean>;
  cutsDownloadsShort: Signal<boolean>;
}

const PICTURE_SIGNATURE = /^(\xff\xd8\xff.|\x89PNG\r\n\x1a\n|\0\0\0.ftypheic)/;
const JPEG_SIGNATURE = '\xff\xd8\xff\xe0';

export function filesStandIn(): FilesStandIn {
  const held = new Map<string, Buffer>();
  const newUri = (): string => `scratch/${randomUUID()}`;

  function read(uri: string): Buffer {
    const content = held.get(uri);
    if (!content) throw new Error(`There is no file at ${uri}`);
    return content;
  }

  function write(content: Buffer, uri = newUri()): string {
    held.set(uri, content);
    return uri;
  }

  const named = ({ uri, name }: OutgoingFile): NamedContent => ({ name, content: read(uri) });
  const pick = async (): Promise<PickedFile[]> =>
    files.toPick.get().map(({ name, content }) => ({ name, uri: write(content) }));

  const files: FilesStandIn = {
    held,
    saved: [],
    shared: [],
    toPick: signal<NamedContent[]>([]),
    isCameraAllowed: signal(true),
    cutsDownloadsShort: signal(false),
    pickers: { mayUseCamera: async () => files.isCameraAllowed.get(), camera: pick, gallery: pick, files: pick },
    scratch: {
      newUri,
      async download(url, uri, { headers }) {
        const response: IncomingMessage = (await once(get(url, { headers }), 'response'))[0];
        const content = await buffer(response);
        if (response.statusCode !== 200) throw new DownloadRefused(Number(response.statusCode));
        write(content.subarray(0, content.length / 2), uri);
        if (files.cutsDownloadsShort.get()) throw new Error('The connection was lost');
        write(content, uri);
      },
      inspect: async (uri, count) => ({ sizeBytes: read(uri).length, firstBytes: read(uri).subarray(0, count) }),
      async toJpeg(uri) {
        const content = read(uri).toString('latin1');
        if (!PICTURE_SIGNATURE.test(content)) throw new Error('That is not a picture');
        return write(Buffer.from(content.replace(PICTURE_SIGNATURE, JPEG_SIGNATURE), 'latin1'));
      },
      discard: async (uri) => void held.delete(uri),
      clear: async () => held.forEach((_content, uri) => uri.startsWith('scratch/') && held.delete(uri)),
    },
    shelves: {
      async keep(shelf, name, uri) {
        const kept = write(read(uri), `${shelf}/${name}`);
        held.delete(uri);
        return kept;
      },
      find: async (shelf, name) => (held.has(`${shelf}/${name}`) ? `${shelf}/${name}` : null),
      list: async (shelf) => [...held.keys()].flatMap((uri) => uri.split(`${shelf}/`)[1] ?? []),
      remove: async (shelf, name) => void held.delete(`${shelf}/${name}`),
    },
    async formWith({ uri, name, mime }) {
      const form = new FormData();
      form.append('file', new Blob([Uint8Array.from(read(uri))], { type: mime }), name);
      return form;
    },
    async saveCopy(file) {
      files.saved.push(named(file));
      return true;
    },
    share: async (file) => void files.shared.push(named(file)),
    PdfView,
    Scanner,
  };
  return files;
}
