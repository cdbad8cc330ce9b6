import { expect, test } from 'vitest';
import { measuredErrors } from './check-up';
import { moodStep } from './mood';
import { isBleedingHeavily } from './postnatal-check';
import { visitFindings } from './visit-findings';

test.each([
  [[{ haemoglobin: 11, urineProtein: 'trace' }], []],
  [[{ haemoglobin: 10.9 }, {}], ['anaemia']],
  [[{ haemoglobin: 6.9 }], ['severeAnaemia']],
  [[{ haemoglobin: 9 }, { haemoglobin: 11.4 }], []],
  [[{ urineProtein: '1+', bpSys: 120, bpDia: 80 }], ['protein']],
  [[{ urineProtein: '2+', bpSys: 132, bpDia: 90 }], ['proteinWithPressure']],
])('visits of %j give %j', (visits, findings) => {
  expect(visitFindings(visits)).toEqual(findings);
});

test.each([
  [{ bpSys: 120 }, 'bpDia'],
  [{ bpDia: 80 }, 'bpSys'],
  [{ bpSys: 80, bpDia: 120 }, 'bpDia'],
  [{ temperature: 98.6, temperatureUnit: '°C' }, 'temperature'],
])('%j is refused at %s', (measured, field) => {
  expect(measuredErrors(measured)).toHaveProperty(field);
});

test.each([
  [1, 1, 'askAgainLater'],
  [1, 2, 'talkToSomeone'],
  [3, 0, 'talkToSomeone'],
])('mood answers of %i and %i lead to %s', (lostEnjoyment, feltLow, step) => {
  expect(moodStep({ lostEnjoyment, feltLow })).toBe(step);
});

const heavy = { date: '2027-01-07', editedAt: '2027-01-07T08:00:00.000Z', bleeding: 'heavy' };

test.each([
  ['stands the next day', [heavy], '2027-01-08', true],
  ['is history after that', [heavy], '2027-01-09', false],
  [
    'ends with a later check that day',
    [{ ...heavy, editedAt: '2027-01-07T15:00:00.000Z', bleeding: 'light' }, heavy],
    '2027-01-07',
    false,
  ],
])('heavy bleeding %s', (_, checks, today, stands) => {
  expect(isBleedingHeavily(checks, today)).toBe(stands);
});
