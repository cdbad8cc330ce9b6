import { withoutFormulaGuard } from '../../text/csv';
import { readWrittenMoment } from '../../time/written-date';
import { UNITS, vitalType, type VitalType, type VitalUnit, type VitalValues } from '../measures';
import { valueErrors } from '../plausible';
import { arm, MAX_NOTE_LENGTH, mealTiming, posture, type Reading } from '../reading';
import { cellOf, measuredCell, numberIn, writtenMoment } from './cells';
import { unitNamedIn, type Column, type ColumnKind } from './columns';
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

function readPressure([upper = '', lower = '']: string[]): VitalValues | RowProblem | null {
  if (!upper && !lower) return null;
  if (!upper || !lower) return { reason: 'half_pressure', detail: upper || lower };
  const [value1, value2] = [numberIn(upper), numberIn(lower)];
  if (value1 === null || value2 === null) return { reason: 'not_a_number', detail: `${upper}/${lower}` };
  return possible({ type: 'bp', unit: 'mmHg', value1, value2 });
}

function assumedUnit(type: VitalType, value: number, answers: ImportAnswers): VitalUnit {
  if (type === 'glucose') return answers.glucoseUnit;
  return type === 'temp' && value > LOWEST_FAHRENHEIT ? '°F' : UNITS[type][0];
}

function readSingle(row: string[], column: Column, answers: ImportAnswers): VitalValues | RowProblem | null {
  const type = vitalType.options.find((option) => option === column.kind);
  const cell = type && measuredCell(row, column);
  if (!type || !cell) return null;
  if (type === 'bp') return readPressure(cell.split('/'));

  const value1 = numberIn(cell);
  if (value1 === null) return { reason: 'not_a_number', detail: cell };
  const named = [unitNamedIn(cell), column.unit].find((unit) => unit && UNITS[type].includes(unit));
  return possible({ type, value1, unit: named ?? assumedUnit(type, value1, answers) });
}

/** A row's readings, and what in it could not be read. A good pulse beside a bad pressure is kept. */
export function readRow(
  row: string[],
  table: Table,
  answers: ImportAnswers,
  now: Date,
): (ImportedReading | RowProblem)[] {
  const { columns } = table;
  const column = (wanted: ColumnKind): Column | undefined => columns.find(({ kind }) => kind === wanted);
  const oneOf = <Value>(options: Value[], kind: ColumnKind): Value | undefined =>
    column(kind) && options.find((option) => option === cellOf(row, column(kind)).toLowerCase());

  // A stray separator has shifted the cells, so any number could be under the wrong heading.
  const extra = row.slice(table.width).find((cell) => cell.trim() !== '');
  if (extra) return [{ reason: 'extra_cells', detail: extra }];

  const pressure = readPressure([measuredCell(row, column('systolic')), measuredCell(row, column('diastolic'))]);
  const found = [pressure, ...columns.map((one) => readSingle(row, one, answers))].filter((one) => one !== null);
  if (found.length === 0) return [{ reason: 'no_measurement', detail: '' }];

  const written = writtenMoment(row, columns);
  const moment = readWrittenMoment(written, answers.dateOrder, table.isUtc);
  if (!moment || moment.getFullYear() <= EARLIEST_YEAR) return [{ reason: 'bad_date', detail: written }];
  if (moment > now) return [{ reason: 'future_date', detail: written }];

  const note = withoutFormulaGuard(cellOf(row, column('note'))) || undefined;
  if (note && note.length > MAX_NOTE_LENGTH) return [{ reason: 'long_note', detail: '' }];

  const context = {
    takenAt: moment.toISOString(),
    note,
    posture: oneOf(posture.options, 'posture'),
    arm: oneOf(arm.options, 'arm'),
    meal: oneOf(mealTiming.options, 'meal'),
  };
  return found.map((one) => ('reason' in one ? one : { ...one, ...context }));
}
