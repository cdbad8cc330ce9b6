import { BYTES_PER_MB, MAX_FILE_MB, MAX_FILES } from '@halewise/core/files/file';
import { formatNumber } from './format';

export const files = {
  label: 'Files',
  limits: `Photos or PDFs. Up to ${MAX_FILES} files of ${MAX_FILE_MB} MB each.`,
  sources: { camera: 'Camera', gallery: 'Photos', files: 'Files' },
  photo: 'Photo',
  pdf: 'PDF',
  preparing: 'Preparing your files…',
  remove: (name: string): string => `Remove ${name}`,
  open: (name: string): string => `Open ${name}`,
  size: (bytes: number): string =>
    bytes < BYTES_PER_MB ? `${Math.ceil(bytes / 1024)}\u00a0KB` : `${formatNumber(bytes / BYTES_PER_MB, 1)}\u00a0MB`,
  notAdded: 'Not added',
  refusals: {
    wrongType: (name: string): string => `${name} is not a photo or a PDF.`,
    notPdf: (name: string): string => `${name} is not a PDF.`,
    tooLarge: (name: string): string => `${name} is larger than ${MAX_FILE_MB} MB.`,
    tooMany: (name: string): string => `${name} does not fit: a document holds ${MAX_FILES} files.`,
  },
  cameraOff: {
    title: 'Camera access is off',
    message: 'Pick a file instead, or allow the camera in your phone’s settings.',
    action: 'Pick a file',
  },

  uploading: 'Uploading',
  download: 'Download',
  saved: 'Saved to the folder you chose',
  downloadRefusals: {
    401: 'Sign in again to download this.',
    404: 'It has been withdrawn or deleted.',
    429: 'That is too many for now. Try again in an hour.',
  },
  notDownloaded: 'The file did not download',
  cannotShow: {
    title: 'We cannot show this file',
    message: 'It may be damaged or need a password. Download or share it to try another app.',
  },
  page: (page: number, pageCount: number): string => `Page ${page} of ${pageCount}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
