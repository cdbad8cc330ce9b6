import { parseDecimal } from '../../numbers/decimal';
import type { Column } from './columns';
import type { Layout } from './layout';

const NOTHING = /^(-+|–|—|null|none|nan|#?n\/?a)$/i;
const ZERO = /^0+([.,]0+)?$/;
const TRAILING_UNIT = /\s*(mm ?hg|bpm|%|[°º]? ?[cf]|mg\/dl|mmol\/l|\/min)$/i;

/** A cell's text, or empty for any of the ways in which apps write "nothing". */
export function cellOf(row: string[], column: Column | undefined): string {
  const text = column && row[column.place]?.trim();
  return !text || NOTHING.test(text) ? '' : text;
}

export function numberIn(cell: string): number | null {
  return parseDecimal(cell.replace(TRAILING_UNIT, ''));
}

/** A measurement's cell. Apps write 0 for one that was not taken. */
export function measuredCell(row: string[], column: Column | undefined): string {
  const cell = cellOf(row, column);
  return !cell || ZERO.test(cell) ? '' : cell;
}

/** A row's date and time as one text, whether they share a cell or not. */
export function writtenMoment(row: string[], layout: Layout): string {
  const date = cellOf(row, layout.date);
  const time = cellOf(row, layout.time);
  // A spreadsheet may pad a date with midnight when the real time has a column of its own.
  return time ? `${date.replace(/[ T]\d\d?:\d\d.*$/, '')} ${time}` : date;
}
