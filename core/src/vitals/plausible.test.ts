import { expect, test } from 'vitest';
import { UNITS } from './measures';
import { likelyMeant, valueErrors } from './plausible';

const values = (type, value1, value2?) => ({ type, value1, value2, unit: UNITS[type][0] });

// prettier-ignore
test.each([
  ['hr', 20], ['hr', 300], ['spo2', 40], ['spo2', 100], ['temp', 25], ['temp', 47],
  ['glucose', 10], ['glucose', 1500], ['resp', 1], ['resp', 120], ['bp', 40, 20], ['bp', 300, 200],
])('%s of %d is possible', (...given) => {
  expect(valueErrors(values(...given))).toBeNull();
});

// prettier-ignore
test.each([
  ['hr', 19], ['hr', 301], ['spo2', 39], ['spo2', 101], ['temp', 24.9], ['temp', 47.1], ['glucose', 9], ['glucose', 1501],
  ['resp', 0], ['resp', 121], ['bp', 39, 20], ['bp', 301, 100], ['bp', 120, 19], ['bp', 250, 201],
])('%s of %d is refused with its range', (...given) => {
  expect(Object.values(valueErrors(values(...given)))).toEqual([expect.stringContaining('must be between')]);
});

test('a range is worded in the unit that was typed', () => {
  expect(valueErrors({ type: 'temp', value1: 37, unit: '°F' })).toEqual({
    value1: 'A temperature must be between 77 and 116.6 °F.',
  });
});

test('a swapped pressure is offered the right way round', () => {
  expect(likelyMeant(values('bp', 80, 120))).toEqual(values('bp', 120, 80));
});

test.each([
  ['temp', 98.6, '°F'],
  ['glucose', 5.4, 'mmol/L'],
])('%s of %d is offered in %s', (type, value, unit) => {
  expect(likelyMeant(values(type, value)).unit).toBe(unit);
});

test('nothing is offered for a value that fits no unit', () => {
  expect(likelyMeant(values('temp', 385))).toBeNull();
});
