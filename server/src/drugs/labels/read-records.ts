import { createReadStream } from 'node:fs';
import { pipeline, Readable, type Duplex } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { openPromise as openZip } from 'yauzl';
import { invalid } from '../../http/refusal';

const MAX_LINE_LENGTH = 10_000_000;
const EXPECTED = 'Give an openFDA drug label download: .json.zip, .json or .jsonl, or one of the last two as .gz.';

/** A failure at any stage destroys the last one, and so is thrown to whoever reads it. */
function through(source: Readable, stage: Duplex): Readable {
  return pipeline(source, stage, () => undefined);
}

async function* asText(bytes: Readable): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
}

/** Undefined for a line that is not JSON, so that it is counted with the other bad records. */
function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

async function* readLines(text: AsyncIterable<string>): AsyncGenerator<unknown> {
  let unfinished = '';
  for await (const chunk of text) {
    const lines = (unfinished + chunk).split(/[\r\n]/);
    unfinished = lines.pop() ?? '';
    if (unfinished.length > MAX_LINE_LENGTH) throw new Error('a line is too long to be one label');
    yield* lines.filter((line) => line.trim()).map(parseLine);
  }
  if (unfinished.trim()) yield parseLine(unfinished);
}

async function* readResults(text: AsyncIterable<string>): AsyncGenerator<unknown> {
  const results = through(Readable.from(text), pick.withParserAsStream({ filter: 'results', streamValues: false }));
  for await (const { value } of through(results, streamArray.asStream())) yield value;
}

function readContent(name: string, bytes: Readable): AsyncGenerator<unknown> {
  if (/\.gz$/i.test(name)) return readContent(name.slice(0, -'.gz'.length), through(bytes, createGunzip()));
  return /\.(jsonl|ndjson)$/i.test(name) ? readLines(asText(bytes)) : readResults(asText(bytes));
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
