import type { FileMime } from './file';

/** How much of a file's start `mimeOfContent` needs. */
export const SIGNATURE_BYTES = 64;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
// Hospital portals often put a byte order mark or blank lines before a PDF, and readers accept that.
const PDF_SIGNATURE = /^(\xef\xbb\xbf)?\s*%PDF-/;

/** A file's type by its first bytes. The phone and the server both judge with it, so they never disagree. */
export function mimeOfContent(firstBytes: Uint8Array): FileMime | null {
  const start = String.fromCharCode(...firstBytes.subarray(0, SIGNATURE_BYTES));
  if (start.startsWith(JPEG_SIGNATURE)) return 'image/jpeg';
  if (start.startsWith(PNG_SIGNATURE)) return 'image/png';
  return PDF_SIGNATURE.test(start) ? 'application/pdf' : null;
}
