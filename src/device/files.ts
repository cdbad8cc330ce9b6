import type { FileMime } from '@halewise/core/files/file';
import type { ComponentType } from 'react';

/** A copy of what the person picked, in scratch space that the system may clear at any time. */
export interface PickedFile {
  uri: string;
  /** A photo that was just taken has none. */
  name: string | null;
}

export interface Pickers {
  /** Asks the first time, and answers whether the camera may be used. */
  mayUseCamera(): Promise<boolean>;
  camera(): Promise<PickedFile[]>;
  gallery(): Promise<PickedFile[]>;
  files(options: { types: string[]; multiple: boolean }): Promise<PickedFile[]>;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `totalBytes` is below 1 when the server does not give a size. */
  onProgress(progress: { bytesWritten: number; totalBytes: number }): void;
}

/** The server answered a download with an error. A phone gives its status, and not its words. */
export class DownloadRefused extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server answered ${status}`);
    this.status = status;
  }
}

export interface Scratch {
  newUri(): string;
  /** Throws unless the whole file came, and may then leave part of it at `uri`. */
  download(url: string, uri: string, options: DownloadOptions): Promise<void>;
  inspect(uri: string, byteCount: number): Promise<{ sizeBytes: number; firstBytes: Uint8Array }>;
  /** Makes an upright JPEG of a picture's pixels alone. Throws for anything that is not a picture. */
  toJpeg(uri: string, options: { maxPixels: number; quality: number }): Promise<string>;
  discard(uri: string): Promise<void>;
  clear(): Promise<void>;
}

/** `borrowed` holds what staff have open, and only for as long as they do. */
export const SHELVES = ['documents', 'records', 'borrowed'] as const;
export type Shelf = (typeof SHELVES)[number];

/** Private storage that outlives a restart and stays out of backups. */
export interface Shelves {
  /** Moves a file out of scratch space, and answers with where it now is. */
  keep(shelf: Shelf, name: string, uri: string): Promise<string>;
  find(shelf: Shelf, name: string): Promise<string | null>;
  list(shelf: Shelf): Promise<string[]>;
  remove(shelf: Shelf, name: string): Promise<void>;
}

export interface OutgoingFile {
  uri: string;
  name: string;
  mime: FileMime | 'application/zip';
}

export interface PdfViewProps {
  uri: string;
  zoom: number;
  maxZoom: number;
  onPage(page: number, pageCount: number): void;
  onError(): void;
}

export interface ScannerProps {
  onScan(text: string): void;
}

export interface Files {
  pickers: Pickers;
  scratch: Scratch;
  shelves: Shelves;
  /** A multipart body with the file in the field `file`. */
  formWith(file: OutgoingFile): Promise<FormData>;
  /** Saves a copy where the person chooses, and answers false if they back out. */
  saveCopy(file: OutgoingFile): Promise<boolean>;
  share(file: OutgoingFile): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  /** Reads QR codes through the camera. */
  Scanner: ComponentType<ScannerProps>;
}
