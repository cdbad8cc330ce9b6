import { ApiError, unreachable } from '@/src/api/api-error';
import { postFile, type Transfer } from '@/src/api/files';
import { DownloadRefused, type Shelf } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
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

function refusal({ status }: DownloadRefused): ApiError {
  const messages: Partial<Record<number, string>> = copy.files.downloadRefusals;
  return new ApiError({
    status,
    code: 'download_refused',
    message: messages[status] ?? copy.common.somethingWentWrong,
  });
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
  } catch (error) {
    await scratch.discard(uri);
    throw error instanceof DownloadRefused ? refusal(error) : unreachable();
  }
}

/** The address of a file on this phone. It is downloaded the first time. */
export async function fetchFile(services: Services, shelf: Shelf, file: FileId, transfer: Transfer): Promise<string> {
  const { shelves } = services.device.files;
  const name = shelfName(file);
  const kept = await shelves.find(shelf, name);
  return kept ?? shelves.keep(shelf, name, await downloadWhole(services, `/files/${file.key}`, transfer));
}
