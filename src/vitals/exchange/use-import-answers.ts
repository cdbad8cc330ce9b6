import { localDate } from '@halewise/core/time/calendar';
import { readWrittenMoment, type DateOrder } from '@halewise/core/time/written-date';
import {
  settleDateOrder,
  settleGlucoseUnit,
  type GlucoseUnit,
  type ImportAnswers,
} from '@halewise/core/vitals/csv/questions';
import type { Table } from '@halewise/core/vitals/csv/table';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import type { Option } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';

const words = copy.vitals.exchange.import;

function dateOptions(example: string): Option<DateOrder>[] {
  return (['day-first', 'month-first'] as const).flatMap((order) => {
    const moment = readWrittenMoment(example, order);
    return moment ? { value: order, label: formatDate(localDate(moment)), detail: words.dateOrders[order] } : [];
  });
}

function unitOptions(example: string): Option<GlucoseUnit>[] {
  return (['mg/dL', 'mmol/L'] as const).map((unit) => ({ value: unit, label: `${example} ${unit}` }));
}

/** Asks the person whatever a file leaves ambiguous. Null when they close a question. */
export function useImportAnswers(): (table: Table) => Promise<ImportAnswers | null> {
  const choose = useChoose();
  return async (table) => {
    const dates = settleDateOrder(table);
    const dateOrder =
      'answer' in dates ? dates.answer : await choose(words.dateQuestion(dates.example), dateOptions(dates.example));
    if (!dateOrder) return null;

    const units = settleGlucoseUnit(table);
    const glucoseUnit =
      'answer' in units ? units.answer : await choose(words.unitQuestion(units.example), unitOptions(units.example));
    return glucoseUnit && { dateOrder, glucoseUnit };
  };
}
