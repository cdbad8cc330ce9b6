import Papa from 'papaparse';
import { recogniseColumns, type Column } from './columns';
import { layoutOf, type Layout, type LayoutProblem } from './layout';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 8000;
const CHUNK_CHARACTERS = 128 * 1024;
const NUMBER = /^\s*\d+([.,]\d+)?\s*$/;
// What a decoder leaves in place of bytes that are not UTF-8.
const LOST_CHARACTER = '\ufffd';

/** Called between pieces of long work with the share done, so that the screen can draw. */
export type Breather = (progress: number) => Promise<void>;

export type FileProblem = 'empty' | 'not_text' | 'no_header' | LayoutProblem;

export interface Table {
  layout: Layout;
  width: number;
  /** The row number of the first of `rows`, as a spreadsheet would show it. */
  firstRowNumber: number;
  rows: string[][];
}

interface Header {
  line: number;
  separator: string;
  cells: string[];
  columns: Column[];
}

/** The line, and the separator, under which the most headings are recognised. Titles above it are passed over. */
function likeliestHeader(lines: string[]): Header | undefined {
  const candidates = lines.flatMap((text, line) =>
    SEPARATORS.map((separator) => {
      const cells = Papa.parse<string[]>(text, { delimiter: separator }).data[0] ?? [];
      return { line, separator, cells, columns: recogniseColumns(cells) };
    }),
  );
  return candidates.filter(({ columns }) => columns.length > 0).sort((a, b) => b.columns.length - a.columns.length)[0];
}

function parseRows(text: string, delimiter: string, breathe: Breather): Promise<string[][]> {
  const chunks: string[][][] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        chunks.push(data);
        parser.pause();
        breathe(meta.cursor / text.length).then(() => parser.resume(), reject);
      },
      complete: () => resolve(chunks.flat()),
    });
  });
}

export async function readTable(file: string, breathe: Breather): Promise<Table | FileProblem> {
  if (file.trim() === '') return 'empty';
  if (file.includes('\0')) return 'not_text';

  const text = file.replace(/\r+\n?/g, '\n');
  const lines = text.slice(0, HEADER_WITHIN_CHARACTERS).split('\n');
  const header = likeliestHeader(lines);
  if (!header || header.cells.some((cell) => NUMBER.test(cell))) return 'no_header';

  const { line, separator, cells, columns } = header;
  const layout = layoutOf(columns);
  if (typeof layout === 'string') return layout;

  const body = text.slice(lines.slice(0, line + 1).join('\n').length + 1);
  if (body.includes(LOST_CHARACTER)) return 'not_text';
  // Some apps put a space after each separator, which hides an opening quote from a CSV reader.
  const tidyBody = cells[1]?.startsWith(' ') ? body.replaceAll(`${separator} "`, `${separator}"`) : body;
  const rows = await parseRows(`${tidyBody}\n`, separator, breathe);
  return { layout, width: cells.length, firstRowNumber: line + 2, rows };
}
