import { Readable } from 'node:stream';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '@halewise/core/files/file';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../http/refusal';

const ROOM_FOR_FORM_HEADERS = 64 * 1024;

const tooLarge = (): Refusal => new Refusal(413, 'too_large', `A file can be ${MAX_FILE_MB} MB at most.`);
const noWholeFile = (): Refusal => invalid({ file: 'Send one whole file, as the multipart field "file".' });

async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname !== 'file') throw noWholeFile();
    // Left alone, the parser cuts an oversize file short and reports success.
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    yield* part.file;
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    throw error instanceof Refusal ? error : noWholeFile();
  } finally {
    // A caller that is still sending does not read the answer until the rest has been taken off it.
    request.raw.unpipe().resume();
  }
}

/** The file in a multipart request. The stream fails with a `Refusal` if it is absent, too large or cut off. */
export function sentFile(request: FastifyRequest): Readable {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + ROOM_FOR_FORM_HEADERS) throw tooLarge();
  return Readable.from(chunksOf(request), { objectMode: false });
}
