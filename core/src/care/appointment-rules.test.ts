import { expect, test } from 'vitest';
import { isUpcoming, mayMove, MOVES, statusAt } from './appointment-rules';

const start = '2027-01-08T10:00:00.000Z';
const at = (time) => new Date(`2027-01-08T${time}Z`);
const movesOpen = (status, time) => Object.keys(MOVES).filter((move) => mayMove(move, { status, start }, at(time)));

test.each([
  ['requested', '08:00:00', ['confirm', 'decline', 'cancel']],
  ['requested', '08:00:01', ['confirm', 'decline']],
  ['requested', '10:00:00', []],
  ['confirmed', '08:00:00', ['call-off', 'cancel']],
  ['confirmed', '08:00:01', ['call-off']],
  ['confirmed', '10:00:00', ['call-off', 'complete', 'miss']],
  ['completed', '11:00:00', ['miss']],
  ['missed', '11:00:00', ['complete']],
  ['declined', '07:00:00', []],
  ['cancelled', '07:00:00', []],
  ['lapsed', '11:00:00', []],
])('a %s visit for 10:00 allows, at %s, the moves %j', (status, time, moves) => {
  expect(movesOpen(status, time)).toEqual(moves);
});

test('a request lapses when its time comes', () => {
  expect(statusAt({ status: 'requested', start }, at('10:00:00'))).toBe('lapsed');
});

test.each([
  ['requested', '09:59:59', true],
  ['requested', '10:00:00', false],
  ['confirmed', '10:59:59', true],
  ['confirmed', '11:00:00', false],
  ['cancelled', '07:00:00', false],
])('whether a %s visit for 10:00 is upcoming at %s', (status, time, expected) => {
  expect(isUpcoming({ status, start }, at(time))).toBe(expected);
});
