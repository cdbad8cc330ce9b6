import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';

test.each([
  ['38,5', 38.5],
  ['38.5', 38.5],
  [' 72,4 ', 72.4],
  ['3,400', 3.4],
  ['３８．５', 38.5],
  ['٣٨٫٥', 38.5],
  ['१२०', 120],
  ['37.', 37],
  [',5', 0.5],
])('%j reads as %d', (typed, value) => {
  expect(parseDecimal(typed)).toBe(value);
});

test.each(['', 'high', '1,2,3', '1e3', '-4', '3 8'])('%j is not a number', (typed) => {
  expect(parseDecimal(typed)).toBeNull();
});
