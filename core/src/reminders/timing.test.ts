import { describe, expect, test } from 'vitest';
import { aMark, aReminder, at, logsOf } from '@/tests/support/reminders';
import { doseEvents } from './doses';
import { latestSlotAt, slotKey } from './slots';
import { allowanceOf, doseAtHand, missedBefore, momentTaken, todaysDoses } from './timing';

const unmarkedAt = (times, now, to = '2027-01-04') => doseEvents(logsOf([aReminder({ times })]), '2027-01-04', to, now);

describe('at most 4 in 24 hours, taken at 08:00, 12:00, 16:00 and 20:00', () => {
  const reminder = aReminder({ dailyLimit: 4, times: [] });
  const marks = ['08:00', '12:00', '16:00', '20:00'].map((time) => aMark(reminder, `2027-01-04T${time}`));

  test('at 01:00 the next is allowed at 08:00', () => {
    expect(allowanceOf(4, marks, at('2027-01-05T01:00')).nextAllowedAt).toEqual(at('2027-01-05T08:00'));
  });

  test('at 08:00 another is allowed', () => {
    expect(allowanceOf(4, marks, at('2027-01-05T08:00'))).toEqual({ takenIn24Hours: 3, nextAllowedAt: null });
  });

  test('a fifth puts the next off until 12:00', () => {
    const five = [...marks, aMark(reminder, '2027-01-05T01:00')];

    expect(allowanceOf(4, five, at('2027-01-05T02:00')).nextAllowedAt).toEqual(at('2027-01-05T12:00'));
  });
});

test.each([
  ['08:00', '08:10', '2027-01-04T11:00', '2027-01-04T08:10'],
  ['23:30', '00:10', '2027-01-05T09:00', '2027-01-05T00:10'],
  ['22:00', '08:00', '2027-01-04T09:00', '2027-01-04T08:00'],
])('a dose due at %s and taken at %s, said at %s, was taken at %s', (due, time, now, taken) => {
  expect(momentTaken({ date: '2027-01-04', time: due }, time, at(now))).toEqual(at(taken));
});

test.each([
  ['2027-01-05T00:30', ['2027-01-04T23:30', '2027-01-05T23:30']],
  ['2027-01-05T07:00', ['2027-01-05T23:30']],
])("at %s today's list holds %s", (now, slots) => {
  expect(todaysDoses(unmarkedAt(['23:30'], at(now), '2027-01-05'), at(now)).map(slotKey)).toEqual(slots);
});

test.each([
  ['05:00', '08:00'],
  ['12:00', '08:00'],
  ['18:00', '20:00'],
])('with nothing marked at %s, the dose at hand is that of %s', (time, due) => {
  const now = at(`2027-01-04T${time}`);

  expect(doseAtHand(unmarkedAt(['08:00', '20:00'], now), now).time).toBe(due);
});

test('only doses of the 48 hours before a reading count as missed before it', () => {
  const events = unmarkedAt(['08:00'], at('2027-01-10T12:00'), '2027-01-10');

  expect(missedBefore(events, at('2027-01-07T10:00')).map(slotKey)).toEqual(['2027-01-06T08:00', '2027-01-07T08:00']);
});

test('a notice for 23:55 that appeared after midnight belongs to the day before', () => {
  expect(latestSlotAt('23:55', at('2027-01-05T00:04'))).toEqual({ date: '2027-01-04', time: '23:55' });
});
