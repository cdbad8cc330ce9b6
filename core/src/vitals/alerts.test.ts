import { expect, test } from 'vitest';
import { isBackdated, openAlerts } from './alerts';

const now = new Date('2027-01-07T12:00:00Z');
const reading = (type, alertLevel, more = {}) => ({ type, alertLevel, takenAt: '2027-01-07T08:00:00.000Z', ...more });

test('a warning ends with a reading of the same vital in range', () => {
  expect(openAlerts([reading('bp', 'warn'), reading('bp', 'none')], now)).toEqual([]);
});

test('a warning outlasts a reading of another vital in range', () => {
  expect(openAlerts([reading('bp', 'warn'), reading('hr', 'none')], now)).toEqual([reading('bp', 'warn')]);
});

test('a critical alert outlasts a reading in range', () => {
  expect(openAlerts([reading('bp', 'critical'), reading('bp', 'none')], now)).toEqual([reading('bp', 'critical')]);
});

test.each(['warn', 'critical'])('an acknowledged alert at level %s is closed', (level) => {
  expect(openAlerts([reading('bp', level, { acknowledgedAt: now.toISOString() })], now)).toEqual([]);
});

test('a critical alert comes before a newer warning', () => {
  const [first] = openAlerts([reading('spo2', 'critical'), reading('bp', 'warn')], now);

  expect(first.type).toBe('spo2');
});

test('an imported history raises no alert', () => {
  const imported = reading('bp', 'critical', { takenAt: '2026-03-04T08:00:00.000Z', isBackdated: true });

  expect(openAlerts([imported], now)).toEqual([]);
});

test.each([
  ['2027-01-07T06:00:00Z', false],
  ['2027-01-07T05:59:00Z', true],
])('a reading taken at %s and entered at noon is backdated: %s', (takenAt, expected) => {
  expect(isBackdated(takenAt, now)).toBe(expected);
});
