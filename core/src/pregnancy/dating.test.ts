import { afterEach, describe, expect, test, vi } from 'vitest';
import { dueDateOf, gestationalAge, trimesterOf } from './gestation';
import { lmpErrors } from './pregnancy';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe'])(
  'in %s',
  (zone) => {
    test('the due date is 280 days after the last period, across clock changes', () => {
      vi.stubEnv('TZ', zone);

      expect(dueDateOf({ lmpDate: '2026-08-01' })).toBe('2027-05-08');
    });

    test.each([
      ['2026-10-09', { weeks: 9, days: 6 }],
      ['2026-10-10', { weeks: 10, days: 0 }],
      ['2027-05-08', { weeks: 40, days: 0 }],
    ])('on %s the age is %o', (date, age) => {
      vi.stubEnv('TZ', zone);

      expect(gestationalAge('2027-05-08', date)).toEqual(age);
    });
  },
);

test('a scan’s due date moves the weeks with it', () => {
  const dueDate = dueDateOf({ lmpDate: '2026-08-01', scanDueDate: '2027-05-18' });

  expect(gestationalAge(dueDate, '2026-10-10')).toEqual({ weeks: 8, days: 4 });
});

test.each([
  [13, 1],
  [14, 2],
  [27, 2],
  [28, 3],
])('week %i is in trimester %i', (week, trimester) => {
  expect(trimesterOf(week)).toBe(trimester);
});

test.each([
  ['2027-01-08', { lmpDate: 'The last period cannot be in the future.' }],
  ['2027-01-07', null],
  ['2026-03-13', null],
  ['2026-03-12', { lmpDate: 'The last period cannot be more than 300 days ago.' }],
])('on 7 January 2027 a last period of %s gives %o', (lmpDate, errors) => {
  expect(lmpErrors(lmpDate, '2027-01-07')).toEqual(errors);
});
