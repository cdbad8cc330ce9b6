import { beforeEach, expect, test, vi } from 'vitest';
import { readWrittenMoment } from './written-date';

beforeEach(() => {
  vi.stubEnv('TZ', 'America/Montevideo');
  return () => vi.unstubAllEnvs();
});

test.each([
  '2026-03-04 14:20',
  '2026/03/04 14:20:00',
  '2026-03-04T14:20:00.000',
  '2026-03-04T17:20:00Z',
  '2026-03-04T18:20:00+01:00',
  '20260304 14:20',
  '04 Mar 2026 14:20',
  '4-Mar-26 14:20',
  'Mar 4, 2026 2:20 PM',
  'Wednesday, March 4th 2026 2:20 p.m.',
  '4. März 2026 14:20',
  '4 de marzo de 2026 14:20',
  '04.03.2026 - 14:20',
  '4/3/26 14:20',
  '4.3.2026 14.20',
  '04/03/2026 14h20',
  '1772644800000',
  '1772644800',
  '46085.597222',
  '46085 0.597222',
])('%s is 4 March 2026 at 14:20 in Montevideo', (written) => {
  expect(readWrittenMoment(written, 'day-first')).toEqual(new Date('2026-03-04T17:20:00Z'));
});

test.each([
  ['12:05 AM', 0],
  ['12:05 PM', 12],
  ['8pm', 20],
  ['', 12],
])('a time of %j is in hour %i', (time, hour) => {
  expect(readWrittenMoment(`2026-03-04 ${time}`, 'day-first').getHours()).toBe(hour);
});

test("beside a spreadsheet's day count, 0.25 is a quarter of the day", () => {
  expect(readWrittenMoment('46085 0.25', 'day-first').getHours()).toBe(6);
});

test.each([
  'martes, 5 de mayo de 2026',
  'mardi 5 mai 2026',
  'mar 5 mag 2026',
  '5 de mayo de 2026, martes',
  'martes 05/05/2026',
])('%s is in May', (written) => {
  expect(readWrittenMoment(written, 'day-first')).toEqual(new Date('2026-05-05T15:00:00Z'));
});

test.each(['', 'yesterday', '2026-02-30', '2026-03-04 25:00', '14:20'])('%j is not a date', (written) => {
  expect(readWrittenMoment(written, 'day-first')).toBeNull();
});
