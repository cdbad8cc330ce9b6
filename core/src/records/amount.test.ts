import { expect, test } from 'vitest';
import { parseAmount } from './amount';

test.each([
  ['2400', 2400],
  ['2400.5', 2400.5],
  ['2400,50', 2400.5],
  ['2,400.50', 2400.5],
  ['2.400,50', 2400.5],
  ['2 400', 2400],
  ["2'400.50", 2400.5],
  ['$ 950', 950],
  ['1.250.000', 1_250_000],
  ['1,25,000', 125_000],
  ['2,400', 'ambiguous'],
  ['2.400', 'ambiguous'],
  ['2,4,0', 'unreadable'],
  ['-5', 'unreadable'],
  ['1e3', 'unreadable'],
  ['', 'unreadable'],
])('the amount %j reads as %s', (typed, amount) => {
  expect(parseAmount(typed)).toBe(amount);
});
