import Papa from 'papaparse';
import { holdsVital, recogniseColumns, tellsTime, type Column } from './columns';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 8000;
const CHUNK_CHARACTERS = 128 * 1024;

/** Called between pieces of long work with the share done, so that the screen can draw. */
export type Breather = (progress: number) => Promise<void>;

export type FileProblem = 'empty' | 'not_text' | 'no_header' | 'no_vitals' | 'no_date';

export interface Table {
  columns: Column[];
  width: number;
  /** The header says that its times are UTC. */
  isUtc: boolean;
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

function problemWith({ cells, columns }: Header): FileProblem | null {
  const holdsNumbers = cells.some((cell) => /^\s*\d+([.,]\d+)?\s*$/.test(cell));
  if (holdsNumbers) return 'no_header';
  if (!columns.some(holdsVital)) return 'no_vitals';
  return columns.some(tellsTime) ? null : 'no_date';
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
  if (file.slice(0, HEADER_WITHIN_CHARACTERS).includes('\0')) return 'not_text';

  const text = file.replace(/\r+\n?/g, '\n');
  const lines = text.slice(0, HEADER_WITHIN_CHARACTERS).split('\n');
  const header = likeliestHeader(lines);
  const problem = header && problemWith(header);
  if (!header || problem) return problem ?? 'no_header';

  const { line, separator, cells, columns } = header;
  const body = text.slice(lines.slice(0, line + 1).join('\n').length + 1);
  // Some apps put a space after each separator, which hides an opening quote from a CSV reader.
  const tidyBody = cells[1]?.startsWith(' ') ? body.replaceAll(`${separator} "`, `${separator}"`) : body;
  return {
    columns,
    width: cells.length,
    isUtc: columns.some((column) => tellsTime(column) && /utc|gmt/i.test(cells[column.place] ?? '')),
    firstRowNumber: line + 2,
    rows: await parseRows(`${tidyBody}\n`, separator, breathe),
  };
}
