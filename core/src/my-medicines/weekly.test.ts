import { expect, test } from 'vitest';
import { EVERY_WEEKDAY } from '../reminders/reminder';
import { isMoreThanWeekly } from './weekly';

test.each([
  ['every day', true, {}],
  ['two weekdays', true, { days: [1, 4] }],
  ['one weekday', false, { days: [1] }],
  ['every 6 days', true, { everyDays: 6 }],
  ['every 7 days', false, { everyDays: 7 }],
  ['as needed', true, { dailyLimit: 1 }],
])('%s is more than weekly: %s', (_name, expected, frequency) => {
  expect(isMoreThanWeekly({ days: EVERY_WEEKDAY, ...frequency })).toBe(expected);
});
