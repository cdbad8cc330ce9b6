import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { sharePlaces } from './places';

const NOW = new Date('2027-01-04T00:00:00Z');
const inHours = (hours) => new Date(NOW.getTime() + hours * HOUR_MS).toISOString();
const once = (priority, hours) => ({ priority, trigger: { type: 'once', at: inHours(hours) } });
const series = (priority, length, everyHours = 1) =>
  Array.from({ length }, (_, place) => once(priority, (place + 1) * everyHours));

test('a notice whose time has passed gets no place', () => {
  expect(sharePlaces([once('reminder', 0)], NOW).kept).toEqual([]);
});

test('64 notices all fit, and no cover runs out', () => {
  const wanted = series('reminder', 64);

  expect(sharePlaces(wanted, NOW)).toEqual({ kept: wanted, coverEndsAt: [] });
});

test('the cover ends at the first reminder without a place', () => {
  expect(sharePlaces(series('reminder', 65), NOW).coverEndsAt).toEqual([inHours(63)]);
});

test('reminders go before follow-ups that come sooner', () => {
  const reminders = series('reminder', 60, 5);
  const followUps = series('follow-up', 60);

  expect(sharePlaces([...followUps, ...reminders], NOW).kept).toEqual([...reminders, ...followUps.slice(0, 2)]);
});

test('reminders and follow-ups each say where they stop', () => {
  const { coverEndsAt } = sharePlaces([...series('reminder', 70, 2), ...series('follow-up', 70)], NOW);

  expect(coverEndsAt).toEqual([inHours(126), inHours(1)]);
});

test('a repeating reminder keeps its place among any number of single ones', () => {
  const daily = { priority: 'reminder', trigger: { type: 'daily', time: '08:00' } };

  expect(sharePlaces([...series('reminder', 100), daily], NOW).kept).toContain(daily);
});

test("years of a monthly reminder leave a place for today's follow-up", () => {
  const followUp = once('follow-up', 1);

  expect(sharePlaces([...series('reminder', 65, 720), followUp], NOW).kept).toContain(followUp);
});
