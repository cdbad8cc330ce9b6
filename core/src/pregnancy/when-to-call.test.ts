import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { labourAdvice } from './contractions';
import { reasonToCall } from './movements';

const NOW = new Date('2027-01-07T12:00:00Z');
const ago = (minutes) => new Date(NOW.getTime() - minutes * MINUTE_MS).toISOString();

describe('movements', () => {
  const DUE_IN_WEEK = { 20: '2027-05-24', 25: '2027-04-19', 32: '2027-03-01' };
  const count = (movements, minutes, feelsChanged = false) => ({
    startedAt: ago(minutes),
    endedAt: ago(0),
    movements,
    feelsChanged,
  });

  test.each([
    ['ten in 20 minutes that feel as usual', 32, [count(10, 20)], undefined],
    ['ten in 5 minutes that feel different', 32, [count(10, 5, true)], 'changed'],
    ['a good count after a worry', 32, [count(0, 60, true), count(10, 10)], 'changed'],
    ['nine in two hours', 32, [count(9, 120)], 'tooFew'],
    ['nine with a minute to go', 32, [count(9, 119)], undefined],
    ['three in two hours, before week 28', 25, [count(3, 120)], undefined],
    ['none in two hours, after week 24', 25, [count(0, 120)], 'tooFew'],
    ['a change at any week', 20, [count(0, 0, true)], 'changed'],
  ])('%s', (_, week, counts, reason) => {
    expect(reasonToCall(counts, DUE_IN_WEEK[week], NOW)).toBe(reason);
  });
});

describe('contractions', () => {
  const TERM = 37 * 7;
  const began = (...minutesAgo) =>
    minutesAgo.map((minutes) => ({ startedAt: ago(minutes), endedAt: ago(minutes - 1) }));

  test.each([
    ['ten minutes apart', began(21, 11, 1), TERM, null],
    ['only two, five minutes apart', began(6, 1), TERM, null],
    ['five minutes apart, start to start', began(30, 11, 6, 1), TERM, 'fiveMinutesApart'],
    ['one, the day before 37 weeks', began(1), TERM - 1, 'preterm'],
    ['one still going after two minutes', [{ startedAt: ago(2.1), endedAt: null }], TERM, 'tooLong'],
    ['six in ten minutes', began(11, 9, 7, 5, 3, 1), TERM, 'tooMany'],
    ['yesterday’s', began(1450, 1445, 1440), TERM - 1, null],
  ])('%s', (_, contractions, gestationDays, advice) => {
    expect(labourAdvice(contractions, gestationDays, NOW)).toBe(advice);
  });
});
