import { describe, expect, test } from 'vitest';
import { addDays } from '../time/calendar';
import { growthAgeDays } from './age';
import { growthCurve, scoreGrowth } from './growth';
import { growthHistory } from './growth-history';
import { growthNotices } from './growth-notices';
import { PERCENTILE_LINES, percentileOf } from './percentile';

const NO_SCORES = { weightForAge: null, lengthForAge: null, headForAge: null, weightForLength: null };

describe('a boy of 274 days and 8.0 kg', () => {
  const { weightForAge } = scoreGrowth({ sex: 'male', ageDays: 274, weightKg: 8 });

  test('scores −0.98', () => {
    expect(weightForAge).toBe(-0.98);
  });

  test('is on the 16th percentile', () => {
    expect(percentileOf(weightForAge)).toBeCloseTo(16.35, 1);
  });

  test('lies just above the 15th line', () => {
    expect(growthCurve('weightForAge', 'male', PERCENTILE_LINES[15], [0, 274]).at(-1).value).toBeCloseTo(7.95, 2);
  });
});

test.each([
  ['before the due date', { sex: 'female', ageDays: -1 }],
  ['after 730 days', { sex: 'female', ageDays: 731 }],
  ['without a standard for the sex', { sex: 'other', ageDays: 100 }],
])('there is no score %s', (_, child) => {
  expect(scoreGrowth({ ...child, weightKg: 6, lengthCm: 60, headCm: 40 })).toEqual(NO_SCORES);
});

test('there is no weight for length under 45 cm', () => {
  expect(scoreGrowth({ sex: 'male', ageDays: 0, weightKg: 2.2, lengthCm: 44.9 }).weightForLength).toBeNull();
});

test.each([
  ['at 32 weeks is corrected', '2027-01-13', '2027-05-05', 56],
  ['at 32 weeks has a negative age before the due date', '2027-01-13', '2027-03-09', -1],
  ['at 32 weeks is not corrected from the first birthday', '2027-01-13', '2028-01-13', 365],
  ['a day earlier is corrected into the second year', '2027-01-12', '2028-01-13', 309],
  ['at 37 weeks is not corrected', '2027-02-17', '2027-03-10', 21],
])('a baby due on 10 March and born %s', (_, birthDate, date, ageDays) => {
  expect(growthAgeDays({ birthDate, dueDate: '2027-03-10' }, date)).toBe(ageDays);
});

describe('notices for a girl born at 3.5 kg', () => {
  const baby = { sex: 'female', birthDate: '2027-01-01', birthWeightKg: 3.5 };
  const onDay = (day, weightKg, more = {}) => ({ date: addDays(baby.birthDate, day), weightKg, ...more });

  test.each([
    ['a loss of exactly a tenth', [onDay(4, 3.15)], []],
    ['a greater loss', [onDay(4, 3.1)], [{ kind: 'newbornLoss', percent: 11.4 }]],
    ['still under birth weight on day 13', [onDay(13, 3.45)], []],
    ['still under it on day 14', [onDay(14, 3.45)], [{ kind: 'notRegained' }]],
    ['a loss that has been made up', [onDay(4, 3.1), onDay(14, 3.6)], []],
    [
      'a fall through the 50th and 15th lines',
      [onDay(61, 5.3), onDay(183, 6.2)],
      [{ kind: 'falling', indicator: 'weightForAge' }],
    ],
    ['a fall through one line', [onDay(183, 6.9)], []],
    ['a weight under −2', [onDay(183, 5.5)], [{ kind: 'low', indicator: 'weightForAge', isSevere: false }]],
    [
      'a head over +3',
      [onDay(183, 7.5, { headCm: 46.5 })],
      [{ kind: 'high', indicator: 'headForAge', isSevere: true }],
    ],
    ['an implausible weight', [onDay(30, 14)], [{ kind: 'implausible', indicator: 'weightForAge' }]],
    ['a usual weight after an implausible one', [onDay(30, 14), onDay(31, 4.4)], []],
  ])('%s', (_, entries, notices) => {
    expect(growthNotices(baby.birthDate, growthHistory(baby, entries))).toEqual(notices);
  });
});
