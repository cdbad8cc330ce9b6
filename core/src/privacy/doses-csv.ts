import type { DoseEvent } from '../reminders/doses';
import { BYTE_ORDER_MARK, csvLines } from '../text/csv';

export const DOSES_CSV_HEADER =
  BYTE_ORDER_MARK + csvLines([['Date', 'Time', 'Medicine', 'Dose', 'Status', 'Taken or skipped at', 'As needed']]);

export function dosesCsvLines(events: readonly DoseEvent[]): string {
  return csvLines(
    events.map(({ date, time, drugName, dose, status, actedAt, isAsNeeded }) => [
      date,
      time,
      drugName,
      dose,
      status,
      actedAt,
      isAsNeeded ? 'yes' : 'no',
    ]),
  );
}
