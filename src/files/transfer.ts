import { unreachable } from '@/src/api/api-error';
import { postFile, type Transfer } from '@/src/api/files';
import type { Shelf } from '@/src/device/files';
import type { Services } from '@/src/store/services';
import { shelfName, type FileId } from './shelves';

/** Answers false when this phone does not hold the file. */
export async function uploadFile(services: Services, shelf: Shelf, file: FileId, transfer: Transfer): Promise<boolean> {
  const { shelves, formWith } = services.device.files;
  const name = shelfName(file);
  const uri = await shelves.find(shelf, name);
  if (uri) await postFile(services.http, file.key, await formWith({ uri, name, mime: file.mime }), transfer);
  return uri !== null;
}

/** Streams an answer of any size into scratch space, and answers with its address. A failure leaves nothing there. */
export async function downloadWhole(
  { device, http }: Services,
  path: string,
  transfer: Transfer = {},
): Promise<string> {
  const { scratch } = device.files;
  const uri = scratch.newUri();
  try {
    await scratch.download(http.baseUrl + path, uri, {
      headers: http.authHeaders(),
      signal: transfer.signal,
      onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && transfer.onProgress?.(bytesWritten / totalBytes),
    });
    return uri;
  } catch {
    await scratch.discard(uri);
    throw unreachable();
  }
}

/** The address of a file on this phone. It is downloaded the first time. */
export async function fetchFile(services: Services, shelf: Shelf, file: FileId, transfer: Transfer): Promise<string> {
  const { shelves } = services.device.files;
  const name = shelfName(file);
  const kept = await shelves.find(shelf, name);
  return kept ?? shelves.keep(shelf, name, await downloadWhole(services, `/files/${file.key}`, transfer));
}
