import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '-34.892, -56.16',
  '-34.892,-56.16',
  ' (-34.892   -56.16) ',
  '-34,892; -56,16',
  '-34,892, -56,16',
  '−34.892°, −56.16°',
  '34.892° S, 56.16° W',
  's34.892 w56.16',
  `34°53'31.2"S 56°09'36.0"W`,
  '34° 53.52′ S, 56° 9.6′ W',
])('%s is a place in Montevideo', (typed) => {
  expect(formatCoordinates(parseCoordinates(typed))).toBe('-34.89200, -56.16000');
});

test.each(['', 'Montevideo', '-34.892', '34,56', '34,5,56', '91, 10', '10, 181', `34°61'S 56°9'W`, '56.16 W 34.892 S'])(
  '"%s" is not read as a place',
  (typed) => {
    expect(parseCoordinates(typed)).toBeNull();
  },
);
