import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, daysBetween, latestDateAt, localDate, localMoment, wholeYearsBetween } from './calendar';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago'])('a date keeps its day in %s', (zone) => {
  vi.stubEnv('TZ', zone);

  expect(localDate(localMoment('2027-09-05'))).toBe('2027-09-05');
});

test('days are counted across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a month after the 31st is the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-05-09', 15],
  ['2027-05-10', 16],
])('someone born on 10 May 2011 is, on %s, %i', (date, age) => {
  expect(wholeYearsBetween('2011-05-10', date)).toBe(age);
});

test('it is already tomorrow somewhere at 10:00 UTC', () => {
  expect(latestDateAt(new Date('2027-01-07T10:00:00Z'))).toBe('2027-01-08');
});
