import { expect, test } from 'vitest';
import { daysOf, timesOf, weeklyPattern } from './weekly-pattern';

const PATTERN = { weekdays: [1, 4], from: '09:00', to: '10:10', minutes: 20, firstDay: '2027-01-07', weeks: 2 };

test('a pattern falls on its weekdays, from its first day', () => {
  expect(daysOf(PATTERN)).toEqual(['2027-01-07', '2027-01-11', '2027-01-14', '2027-01-18']);
});

test('a visit that would run past the end is left out', () => {
  expect(timesOf(PATTERN)).toEqual(['09:00', '09:20', '09:40']);
});

test.each(['08:00', '09:19'])('hours from 09:00 to %s have no room for a visit', (to) => {
  expect(weeklyPattern.safeParse({ ...PATTERN, to }).error.issues).toMatchObject([{ path: ['to'] }]);
});
