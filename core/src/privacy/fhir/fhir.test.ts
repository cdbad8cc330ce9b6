import { expect, test } from 'vitest';
import { aReminder } from '@/tests/support/reminders';
import { immunizations } from './immunizations';
import { medicationStatement } from './medication-statement';
import { readingObservation } from './observations';

const PATIENT = '7b0c6a52-5d0e-4c4f-9d55-0d1f6f0f6a01';
const TWIN = '7b0c6a52-5d0e-4c4f-9d55-0d1f6f0f6a02';
const TODAY = '2027-01-07';

const statementOf = (details) => medicationStatement(PATIENT, aReminder(details), TODAY);

test.each([
  ['hr', 'bpm', '8867-4', '/min'],
  ['spo2', '%', '2708-6', '%'],
  ['temp', '°C', '8310-5', 'Cel'],
  ['temp', '°F', '8310-5', '[degF]'],
  ['glucose', 'mg/dL', '2339-0', 'mg/dL'],
  ['glucose', 'mmol/L', '15074-8', 'mmol/L'],
  ['resp', '/min', '9279-1', '/min'],
])('%s in %s is LOINC %s in UCUM %s', (type, unit, loinc, ucum) => {
  const { code, valueQuantity } = readingObservation(PATIENT, { type, unit, value1: 20 });

  expect([code.coding[0].code, valueQuantity.code, valueQuantity.value]).toEqual([loinc, ucum, 20]);
});

test('a pressure is one observation with two components', () => {
  expect(readingObservation(PATIENT, { type: 'bp', unit: 'mmHg', value1: 124, value2: 79 })).toMatchObject({
    code: { coding: [{ code: '85354-9' }] },
    component: [
      { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 124, code: 'mm[Hg]' } },
      { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 79, code: 'mm[Hg]' } },
    ],
  });
});

test.each([
  ['active', {}],
  ['intended', { startDate: '2027-01-08' }],
  ['on-hold', { active: false }],
  ['completed', { endDate: '2027-01-06' }],
])('a medicine is %s with %o', (status, details) => {
  expect(statementOf(details).status).toBe(status);
});

test.each([
  ['twice a day', { times: ['08:00', '20:00'] }, { frequency: 2, period: 1, periodUnit: 'd' }],
  ['on Mondays', { days: [1] }, { frequency: 1, period: 1, periodUnit: 'wk', dayOfWeek: ['mon'] }],
  ['every 84 days', { everyDays: 84 }, { frequency: 1, period: 84, periodUnit: 'd' }],
])('a medicine taken %s says so', (_when, details, repeat) => {
  expect(statementOf(details).dosage[0].timing.repeat).toMatchObject(repeat);
});

test("one twin's vaccine is not the other's", () => {
  const records = { vaccinations: [{ babyId: TWIN, vaccine: 'bcg', givenOn: '2026-09-02' }], growthEntries: [] };

  expect(immunizations({ id: PATIENT, birthDate: '2026-09-01' }, records, TODAY)).toEqual([]);
});
