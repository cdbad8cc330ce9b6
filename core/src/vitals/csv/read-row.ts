import { withoutFormulaGuard } from '../../text/csv';
import { readWrittenMoment } from '../../time/written-date';
import { UNITS, type VitalUnit, type VitalValues } from '../measures';
import { valueErrors } from '../plausible';
import { arm, MAX_NOTE_LENGTH, mealTiming, posture, type Reading } from '../reading';
import { cellOf, measuredCell, numberIn, writtenMoment } from './cells';
import { unitNamedIn } from './columns';
import type { VitalColumn } from './layout';
import type { ImportAnswers } from './questions';
import type { Table } from './table';

export type ImportedReading = VitalValues & Pick<Reading, 'takenAt' | 'note' | 'posture' | 'arm' | 'meal'>;

export interface RowProblem {
  reason:
    | 'extra_cells'
    | 'no_measurement'
    | 'bad_date'
    | 'future_date'
    | 'long_note'
    | 'half_pressure'
    | 'not_a_number'
    | 'impossible';
  /** The text at fault or, for an impossible value, the rule that it breaks. */
  detail: string;
}

// No body is both: 47 °C is the highest possible, and 77 °F the lowest.
const LOWEST_FAHRENHEIT = 60;
const EARLIEST_YEAR = 1900;

function possible(values: VitalValues): VitalValues | RowProblem {
  const [broken] = Object.values(valueErrors(values) ?? {});
  return broken ? { reason: 'impossible', detail: broken } : values;
}

function readPressure(upper = '', lower = ''): VitalValues | RowProblem | null {
  if (!upper && !lower) return null;
  if (!upper || !lower) return { reason: 'half_pressure', detail: upper || lower };
  const [value1, value2] = [numberIn(upper), numberIn(lower)];
  if (value1 === null || value2 === null) return { reason: 'not_a_number', detail: `${upper}/${lower}` };
  return possible({ type: 'bp', unit: 'mmHg', value1, value2 });
}

function unitOf(cell: string, value: number, column: VitalColumn, answers: ImportAnswers): VitalUnit {
  const units = UNITS[column.kind];
  if (units.length === 1) return units[0];
  const named = [unitNamedIn(cell), column.unit].find((unit) => unit && units.includes(unit));
  if (named) return named;
  if (column.kind === 'glucose') return answers.glucoseUnit;
  return value > LOWEST_FAHRENHEIT ? '°F' : '°C';
}

function readVital(row: string[], column: VitalColumn, answers: ImportAnswers): VitalValues | RowProblem | null {
  const cell = measuredCell(row, column);
  if (!cell) return null;
  if (column.kind === 'bp') return readPressure(...cell.split('/'));

  const value1 = numberIn(cell);
  if (value1 === null) return { reason: 'not_a_number', detail: cell };
  return possible({ type: column.kind, value1, unit: unitOf(cell, value1, column, answers) });
}

function oneOf<Value>(options: Value[], cell: string): Value | undefined {
  return cell ? options.find((option) => option === cell.toLowerCase()) : undefined;
}

/** A row's readings, and what in it could not be read. A good pulse beside a bad pressure is kept. */
export function readRow(
  row: string[],
  { layout, width }: Table,
  answers: ImportAnswers,
  now: Date,
): (ImportedReading | RowProblem)[] {
  // A stray separator has shifted the cells, so any number could be under the wrong heading.
  const extra = row.slice(width).find((cell) => cell.trim() !== '');
  if (extra) return [{ reason: 'extra_cells', detail: extra }];

  const pressure = readPressure(measuredCell(row, layout.systolic), measuredCell(row, layout.diastolic));
  const others = layout.vitals.map((column) => readVital(row, column, answers));
  const found = [pressure, ...others].filter((one) => one !== null);
  if (found.length === 0) return [{ reason: 'no_measurement', detail: '' }];

  const written = writtenMoment(row, layout);
  const moment = readWrittenMoment(written, answers.dateOrder, layout.date.isUtc || layout.time?.isUtc);
  if (!moment || moment.getUTCFullYear() <= EARLIEST_YEAR) return [{ reason: 'bad_date', detail: written }];
  if (moment > now) return [{ reason: 'future_date', detail: written }];

  const note = withoutFormulaGuard(cellOf(row, layout.note)) || undefined;
  if (note && note.length > MAX_NOTE_LENGTH) return [{ reason: 'long_note', detail: '' }];

  const context = {
    takenAt: moment.toISOString(),
    note,
    posture: oneOf(posture.options, cellOf(row, layout.posture)),
    arm: oneOf(arm.options, cellOf(row, layout.arm)),
    meal: oneOf(mealTiming.options, cellOf(row, layout.meal)),
  };
  return found.map((one) => ('reason' in one ? one : { ...one, ...context }));
}
