import Papa from 'papaparse';

/** Tells Excel that a file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

export type CsvCell = string | number | null | undefined;

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Rows as CSV lines. Text that a spreadsheet would run as a formula gets an apostrophe in front. */
export function csvLines(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}
