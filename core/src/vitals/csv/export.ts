import { formatISO } from 'date-fns/formatISO';
import { BYTE_ORDER_MARK, csvLines, type CsvCell } from '../../text/csv';
import type { VitalUnit } from '../measures';
import type { Reading } from '../reading';

// Each unit belongs to one vital, so a reading's unit picks its column.
const VALUE_COLUMNS: { heading: string; unit: VitalUnit; field: 'value1' | 'value2' }[] = [
  { heading: 'Systolic', unit: 'mmHg', field: 'value1' },
  { heading: 'Diastolic', unit: 'mmHg', field: 'value2' },
  { heading: 'Pulse', unit: 'bpm', field: 'value1' },
  { heading: 'Oxygen', unit: '%', field: 'value1' },
  { heading: 'Temperature', unit: '°C', field: 'value1' },
  { heading: 'Temperature', unit: '°F', field: 'value1' },
  { heading: 'Glucose', unit: 'mg/dL', field: 'value1' },
  { heading: 'Glucose', unit: 'mmol/L', field: 'value1' },
  { heading: 'Breathing', unit: '/min', field: 'value1' },
];

export const READINGS_CSV_HEADER =
  BYTE_ORDER_MARK +
  csvLines([
    [
      'Date',
      ...VALUE_COLUMNS.map(({ heading, unit }) => `${heading} (${unit})`),
      'Level',
      'Posture',
      'Arm',
      'Meal',
      'Note',
    ],
  ]);

function cellsOf(reading: Reading): CsvCell[] {
  const values = VALUE_COLUMNS.map(({ unit, field }) => (unit === reading.unit ? reading[field] : null));
  return [
    formatISO(reading.takenAt),
    ...values,
    reading.alertLevel,
    reading.posture,
    reading.arm,
    reading.meal,
    reading.note,
  ];
}

/** The lines that follow the header. They can be written a page of readings at a time. */
export function readingsCsvLines(readings: readonly Reading[]): string {
  return csvLines(readings.map(cellsOf));
}
