import { expect, test } from 'vitest';
import { shorten } from './shorten';

test.each([
  [3, 'WC'],
  [4, 'WC🚻'],
])('cut to %i, an emoji is kept whole or not at all', (maxLength, expected) => {
  expect(shorten('WC🚻 here', maxLength)).toBe(expected);
});
