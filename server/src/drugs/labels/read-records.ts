import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { openPromise as openZip } from 'yauzl';
import { invalid } from '../../http/refusal';

const EXPECTED = 'Give an openFDA drug label download: .json.zip, .json or .jsonl, or one of the last two as .gz.';

/** Yields undefined for a line that is not JSON, so that it is counted with the other bad records. */
async function* readLines(text: Readable): AsyncGenerator<unknown> {
  for await (const line of createInterface({ input: text, crlfDelay: Infinity })) {
    if (line.trim() !== '') yield parseLine(line);
  }
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

async function* readResults(text: Readable): AsyncGenerator<unknown> {
  const results = pick.withParserAsStream({ filter: 'results', streamValues: false });
  for await (const { value } of text.compose(results).compose(streamArray.asStream())) yield value;
}

function readContent(name: string, bytes: Readable): AsyncGenerator<unknown> {
  if (/\.gz$/i.test(name)) return readContent(name.slice(0, -'.gz'.length), bytes.compose(createGunzip()));
  const text = Readable.fromWeb(Readable.toWeb(bytes).pipeThrough(new TextDecoderStream('utf-8', { fatal: true })));
  return /\.(jsonl|ndjson)$/i.test(name) ? readLines(text) : readResults(text);
}

async function* readZip(file: string): AsyncGenerator<unknown> {
  const zip = await openZip(file);
  for await (const entry of zip.eachEntry()) {
    const isLabels = /\.jsonl?$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX/');
    if (isLabels) yield* readContent(entry.fileName, await zip.openReadStreamPromise(entry));
  }
}

/** The records of a download, one at a time, however large it is. */
export async function* readRecords(file: string): AsyncGenerator<unknown> {
  try {
    yield* /\.zip$/i.test(file) ? readZip(file) : readContent(file, createReadStream(file));
  } catch (error) {
    throw unreadable(file, error instanceof Error ? error.message : String(error));
  }
}

export function unreadable(file: string, reason: string): Error {
  return invalid({ file: `Nothing was imported from ${file} (${reason}). ${EXPECTED}` });
}
