import { expect, test } from 'vitest';
import { READINGS_CSV_HEADER, readingsCsvLines } from './export';
import { planImport } from './import';
import { settleDateOrder, settleGlucoseUnit } from './questions';
import { readTable } from './table';

const now = new Date('2027-01-07T10:00:00Z');
const answers = { dateOrder: 'day-first', glucoseUnit: 'mg/dL' };
const tableOf = (text) => readTable(text, async () => {});
const planOf = async (text, known = []) => planImport(await tableOf(text), { answers, known, now }, async () => {});

const takenAt = new Date(2026, 2, 4, 14, 20).toISOString();
const pressure = { type: 'bp', value1: 138, value2: 79, unit: 'mmHg', takenAt };
const pulse = { type: 'hr', value1: 59, unit: 'bpm', takenAt };
const CLEAN = 'Date,Time,Sys,Dia,Pul\n04 Mar 2026,14:20,138,79,59\n';

test.each([
  ['as it is', CLEAN],
  ['with semicolons', CLEAN.replaceAll(',', ';')],
  ['with tabs', CLEAN.replaceAll(',', '\t')],
  ['with spaces after the commas', CLEAN.replaceAll(',', ', ')],
  ['in capitals', CLEAN.toUpperCase()],
  ['from Windows', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with empty rows', CLEAN.replaceAll('\n', '\n\n,,,,\n')],
  ['under a title', `Blood pressure\nExported for Ana, 2026\n\n${CLEAN}`],
  ['with the pressure in one cell', 'Measurement Date,Blood pressure,Heart rate\n2026-03-04 14:20,138/79,59'],
  ['with a UTC time beside the local one', 'Date,Time,Timestamp (UTC),Sys,Dia,Pul\n2026-03-04,14:20,x,138,79,59'],
  ['with a UTC time before the local one', 'Timestamp (UTC),Date,Time,Sys,Dia,Pul\nx,2026-03-04,14:20,138,79,59'],
  ['with units in its cells', 'Date;Systolic;Diastolic;Pulse\n"04.03.2026 - 14:20";"138 mmHg";"79 mmHg";"59 bpm'],
])('a file %s gives its pressure and pulse', async (_form, text) => {
  expect(await planOf(text)).toEqual({ fresh: [pressure, pulse], alreadyHere: 0, unreadable: [] });
});

test('a file longer than one chunk loses no row', async () => {
  const { fresh } = await planOf(`Date,Pulse,Note\n${'2026-03-04 14:20,59,"two\nlines"\n'.repeat(10_000)}`);

  expect(fresh).toHaveLength(10_000);
});

test('a reading that the person has is counted, not added again', async () => {
  expect(await planOf(CLEAN, [pressure])).toMatchObject({ fresh: [pulse], alreadyHere: 1 });
});

test('a good pulse beside a bad pressure is kept', async () => {
  expect(await planOf(CLEAN.replace('138', '312'))).toMatchObject({ fresh: [pulse], unreadable: [{ rowNumber: 2 }] });
});

test.each([
  ['soon,138,79', 'bad_date'],
  ['2030-01-01,138,79', 'future_date'],
  ['2026-03-04,138,', 'half_pressure'],
  ['2026-03-04,high,79', 'not_a_number'],
  ['2026-03-04,79,138', 'impossible'],
  ['2026-03-04,-,null', 'no_measurement'],
  ['2026-03-04,138,5,79', 'extra_cells'],
])('the row %j is unreadable because of %s', async (row, reason) => {
  expect((await planOf(`Date,Sys,Dia\n${row}`)).unreadable).toMatchObject([{ problems: [{ reason }] }]);
});

test.each([
  ['  \n', 'empty'],
  ['D\0a\0t\0e\0', 'not_text'],
  ['2026-03-04,138,79', 'no_header'],
  ['Date,Weight\n2026-03-04,70', 'no_vitals'],
  ['Sys,Dia\n138,79', 'no_date'],
  ['Date,Pulse,Note\n2026-03-04,59,caf\ufffd', 'not_text'],
  ['Date,Time,Sys,Dia,Time,Sys,Dia\n2026-03-04,08:00,138,79,20:00,150,95', 'repeated_vital'],
])('the file %j is refused as %s', async (text, problem) => {
  expect(await tableOf(text)).toBe(problem);
});

test.each([
  ['03/04/2026,60', { example: '03/04/2026' }],
  ['03/04/2026,60\n25/04/2026,60', { answer: 'day-first' }],
  ['03/04/2026,60\n03/25/2026,60', { answer: 'month-first' }],
])('the order of the dates in %j is %j', async (rows, settled) => {
  expect(settleDateOrder(await tableOf(`Date,Pulse\n${rows}`))).toEqual(settled);
});

test.each([
  ['25', { example: '25' }],
  ['5,4', { answer: 'mmol/L' }],
  ['104', { answer: 'mg/dL' }],
])('the unit of a glucose of %s is %j', async (value, settled) => {
  expect(settleGlucoseUnit(await tableOf(`Date;Glucose\n2026-03-04;${value}`))).toEqual(settled);
});

test('a note that starts with = stays text in the export', () => {
  expect(readingsCsvLines([{ ...pulse, note: '=1+1\nand more' }])).toContain(`"'=1+1\nand more"`);
});

test('an export imports as the same readings', async () => {
  const readings = [
    { ...pressure, arm: 'left', posture: 'seated', note: '=after a walk, "brisk"' },
    { type: 'temp', value1: 98.6, unit: '°F', takenAt },
    { type: 'glucose', value1: 12.5, unit: 'mmol/L', takenAt, meal: 'fasting' },
    { type: 'spo2', value1: 97, unit: '%', takenAt },
    { type: 'resp', value1: 16, unit: '/min', takenAt },
  ];

  expect((await planOf(READINGS_CSV_HEADER + readingsCsvLines(readings))).fresh).toEqual(readings);
});
