import { expect, test } from 'vitest';
import { aMark, aReminder, at, logsOf } from '@/tests/support/reminders';
import { doseEvents } from './doses';
import { slotKey } from './slots';
import { refillNoticeTime, stockLevel } from './stock';

const twiceADay = aReminder({ times: ['08:00', '20:00'] });
const count = { amount: 28, perDose: 1, warnDays: 7, countedAt: at('2027-01-04T07:00').toISOString() };
const taken = doseEvents(logsOf([twiceADay]), '2027-01-04', '2027-01-31', at('2027-02-01T00:00')).map((dose) =>
  aMark(twiceADay, slotKey(dose)),
);

test('28 tablets at 2 a day, with 14 taken and 1 skipped, leave 14 for 7 days', () => {
  const marks = [...taken.slice(0, 14), { ...taken[14], status: 'skipped' }];

  expect(stockLevel(count, twiceADay, marks)).toMatchObject({ left: 14, daysLeft: 7 });
});

test('stock for 8 days is not low', () => {
  expect(stockLevel(count, twiceADay, taken.slice(0, 12)).lowSince).toBeNull();
});

test.each([13, 14, 40])('after %i doses, stock has been low since the same one', (doses) => {
  expect(stockLevel(count, twiceADay, taken.slice(0, doses)).lowSince).toBe(at('2027-01-10T08:00').toISOString());
});

test.each([0, 13, 27, 28])('28 tablets for a course of 28 doses need no refill after %i', (doses) => {
  expect(stockLevel(count, { ...twiceADay, endDate: '2027-01-17' }, taken.slice(0, doses)).lowSince).toBeNull();
});

test('28 tablets for a course of 30 doses need a refill', () => {
  const { lowSince } = stockLevel(count, { ...twiceADay, endDate: '2027-01-18' }, taken.slice(0, 13));

  expect(lowSince).toBe(at('2027-01-10T08:00').toISOString());
});

test('27 tablets for a course of 28 doses need a refill, though an edit once moved a dose already taken', () => {
  const edited = { ...twiceADay, since: '2027-01-02T19:30', coveredTimes: ['20:00'], endDate: '2027-01-17' };

  expect(stockLevel({ ...count, amount: 27 }, edited, taken.slice(0, 13)).lowSince).not.toBeNull();
});

test('doses taken before the count use none of it', () => {
  const recount = { ...count, countedAt: at('2027-01-10T21:00').toISOString() };

  expect(stockLevel(recount, twiceADay, taken.slice(0, 15)).left).toBe(27);
});

test('stock never falls below nothing', () => {
  expect(stockLevel(count, twiceADay, taken).left).toBe(0);
});

test.each([
  ['half a tablet a day', { perDose: 0.5 }, {}, 56],
  ['one a week', {}, { days: [1] }, 196],
  ['one every 3 days', {}, { everyDays: 3 }, 84],
  ['up to 4 a day as needed', {}, { dailyLimit: 4, times: [] }, 7],
])('28 tablets at %s', (_, counted, details, days) => {
  expect(stockLevel({ ...count, ...counted }, aReminder(details), []).daysLeft).toBe(days);
});

test.each([
  ['2027-01-10T08:00', '2027-01-10T10:00'],
  ['2027-01-10T20:00', '2027-01-11T10:00'],
])('stock that runs low at %s is told of at %s', (low, notice) => {
  expect(refillNoticeTime(at(low).toISOString())).toEqual(at(notice));
});
