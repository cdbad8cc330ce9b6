import { expect, test } from 'vitest';
import { mimeOfContent } from './content';

test.each([
  ['a JPEG', '\xff\xd8\xff\xe1..Exif', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n....IHDR', 'image/png'],
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4', 'application/pdf'],
  ['a PDF after blank lines', '\r\n\r\n%PDF-1.4', 'application/pdf'],
  ['a HEIC photo', '\0\0\0\x18ftypheic', null],
  ['a web page that mentions a PDF', '<html>%PDF-1.7', null],
  ['a zip that holds a PDF', 'PK\x03\x04a.pdf%PDF-1.7', null],
  ['an empty file', '', null],
])('%s is judged by its content', (_what, content, mime) => {
  expect(mimeOfContent(Buffer.from(content, 'latin1'))).toBe(mime);
});
