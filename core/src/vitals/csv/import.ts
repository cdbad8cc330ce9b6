import { toStandardUnit, type VitalValues } from '../measures';
import type { ImportAnswers } from './questions';
import { readRow, type ImportedReading, type RowProblem } from './read-row';
import type { Breather, Table } from './table';

const ROWS_PER_BREATH = 1000;

export interface ImportPlan {
  /** The readings to add, in the file's order. */
  fresh: ImportedReading[];
  alreadyHere: number;
  unreadable: { rowNumber: number; problems: RowProblem[] }[];
}

export interface ImportContext {
  answers: ImportAnswers;
  /** The readings that the person already has. */
  known: readonly (VitalValues & { takenAt: string })[];
  now: Date;
}

// To the minute, because most files drop the seconds of a reading that was also typed in.
function fingerprint({ type, takenAt, value1, value2, unit }: VitalValues & { takenAt: string }): string {
  return `${type} ${takenAt.slice(0, 16)} ${toStandardUnit(value1, unit)} ${value2 ?? ''}`;
}

/** Works out what importing a table would do, and changes nothing. */
export async function planImport(
  table: Table,
  { answers, known, now }: ImportContext,
  breathe: Breather,
): Promise<ImportPlan> {
  const plan: ImportPlan = { fresh: [], alreadyHere: 0, unreadable: [] };
  const unmatched = new Map<string, number>();
  for (const print of known.map(fingerprint)) unmatched.set(print, (unmatched.get(print) ?? 0) + 1);

  function add(reading: ImportedReading): void {
    const print = fingerprint(reading);
    const twins = unmatched.get(print) ?? 0;
    if (twins === 0) {
      plan.fresh.push(reading);
    } else {
      unmatched.set(print, twins - 1);
      plan.alreadyHere += 1;
    }
  }

  for (const [place, row] of table.rows.entries()) {
    if (place % ROWS_PER_BREATH === 0) await breathe(place / table.rows.length);
    if (row.every((cell) => cell.trim() === '')) continue;

    const problems: RowProblem[] = [];
    for (const one of readRow(row, table, answers, now)) {
      if ('reason' in one) problems.push(one);
      else add(one);
    }
    if (problems.length > 0) plan.unreadable.push({ rowNumber: table.firstRowNumber + place, problems });
  }
  return plan;
}
