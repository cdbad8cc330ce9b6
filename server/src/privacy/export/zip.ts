import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

// JSON shrinks nearly as far at this level as at the default, in much less time.
const TEXT_COMPRESSION_LEVEL = 3;

export interface ZipEntry {
  path: string;
  content: Readable;
  compressionLevel: number;
}

export function textEntry(path: string, text: string | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text, { highWaterMark: 1 }), compressionLevel: TEXT_COMPRESSION_LEVEL };
}

/** Each entry is asked for only once the reader has taken the last, and none after the reader has gone. */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const reading = new AbortController();
  output.once('close', () => reading.abort());

  async function addAll(): Promise<void> {
    for await (const { path, content, compressionLevel } of entries) {
      zip.addReadStream(addAbortSignal(reading.signal, content), path, { compressionLevel });
      await finished(content);
    }
    zip.end();
  }

  addAll().catch((error) => output.destroy(error));
  return output;
}
