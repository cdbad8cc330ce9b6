import { readWrittenMoment, type DateOrder } from '../../time/written-date';
import { valueErrors } from '../plausible';
import { measuredCell, numberIn, writtenMoment } from './cells';
import { unitNamedIn } from './columns';
import type { Table } from './table';

const DATE_WITH_YEAR_LAST = /(?:^|\s)(\d\d?[^\da-z:]+\d\d?[^\da-z:]+\d+)/i;

export type GlucoseUnit = 'mg/dL' | 'mmol/L';

export interface ImportAnswers {
  dateOrder: DateOrder;
  glucoseUnit: GlucoseUnit;
}

/** What the file itself settles, and for the rest an example to ask the person about. */
export type Settled<Answer> = { answer: Answer } | { example: string };

/** One option is settled when some samples fit it alone and none fits only the other. */
function settle<Answer>(
  options: [Answer, Answer],
  samples: string[],
  meaning: (sample: string, option: Answer) => unknown,
): Settled<Answer> {
  const proven = new Set<Answer>();
  let example: string | undefined;
  for (const sample of new Set(samples)) {
    const [first, second] = options.map((option) => meaning(sample, option));
    if (first && second && first !== second) example ??= sample;
    if (Boolean(first) !== Boolean(second)) proven.add(first ? options[0] : options[1]);
  }
  const [answer = options[0]] = proven;
  return example !== undefined && proven.size !== 1 ? { example } : { answer };
}

export function settleDateOrder({ rows, layout }: Table): Settled<DateOrder> {
  const numericDates = rows.flatMap((row) => DATE_WITH_YEAR_LAST.exec(writtenMoment(row, layout))?.[1] ?? []);
  return settle<DateOrder>(['day-first', 'month-first'], numericDates, (date, order) =>
    readWrittenMoment(date, order)?.getTime(),
  );
}

export function settleGlucoseUnit({ rows, layout }: Table): Settled<GlucoseUnit> {
  const unnamed = layout.vitals.filter(({ kind, unit }) => kind === 'glucose' && !unit);
  const cells = unnamed
    .flatMap((column) => rows.map((row) => measuredCell(row, column)))
    .filter((cell) => !unitNamedIn(cell));
  return settle<GlucoseUnit>(['mg/dL', 'mmol/L'], cells, (cell, unit) => {
    const value1 = numberIn(cell);
    return value1 !== null && !valueErrors({ type: 'glucose', value1, unit }) && unit;
  });
}
