import { fileKeys, fileRef, type FileRef } from '@halewise/core/files/file';
import { SECOND_MS } from '@halewise/core/time/durations';
import type { Http } from './http';

// A large file on a slow line outlasts any fixed timeout, so an upload is given up only when it stops moving.
const STALL_MS = 30 * SECOND_MS;

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(progress: number): void;
}

export async function postFile(http: Http, key: string, form: FormData, transfer: Transfer): Promise<FileRef> {
  const controller = new AbortController();
  const giveUp = (): void => controller.abort();
  let stallTimer = setTimeout(giveUp, STALL_MS);
  transfer.signal?.addEventListener('abort', giveUp);
  if (transfer.signal?.aborted) giveUp();

  try {
    return await http.request({
      method: 'POST',
      url: '/files',
      params: { key },
      data: form,
      answer: fileRef,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(giveUp, STALL_MS);
        transfer.onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Which of these files the server lacks. Asking keeps the others from being cleared away for another day. */
export async function missingFiles(http: Http, keys: string[], signal: AbortSignal): Promise<string[]> {
  if (keys.length === 0) return [];
  return (await http.request({ method: 'POST', url: '/files/missing', data: { keys }, answer: fileKeys, signal })).keys;
}
