import type { FileMime } from './file';

const EXTENSIONS: Record<FileMime, string> = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };
const KNOWN_EXTENSION = /\.(jpe?g|png|pdf|hei[cf]|webp|gif|tiff?|avif|bmp)$/i;
const FORBIDDEN_IN_NAMES = /[\\/:*?"<>|%#\x00-\x1f\s]+/g;
// At four bytes a character, this stays within the 255 bytes that file systems allow.
const MAX_STEM_CHARACTERS = 60;

/** A title or a picked file's name as a name that any file system takes, ending as its type should. */
export function fileNameFor(title: string, mime: FileMime): string {
  const words = title
    .replace(KNOWN_EXTENSION, '')
    .replace(FORBIDDEN_IN_NAMES, ' ')
    .replace(/^[. ]+/, '');
  const stem = [...words].slice(0, MAX_STEM_CHARACTERS).join('').trim();
  return `${stem || 'file'}.${EXTENSIONS[mime]}`;
}
