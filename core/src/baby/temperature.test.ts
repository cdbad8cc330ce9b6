import { describe, expect, test } from 'vitest';
import { localMoment } from '../time/calendar';
import { judgeTemperature, openTemperatureAlert } from './temperature';

const baby = { birthDate: '2027-01-01' };

function taken(date, temperature, more = {}) {
  return { temperature, temperatureUnit: '°C', takenAt: localMoment(date).toISOString(), ...more };
}

test.each([
  ['2027-03-31', 37.4, undefined],
  ['2027-03-31', 37.5, 'warn'],
  ['2027-03-31', 38, 'critical'],
  ['2027-03-31', 35.4, 'critical'],
  ['2027-04-01', 37.5, undefined],
  ['2027-04-01', 38, 'warn'],
  ['2027-04-01', 39.5, 'critical'],
])('for a baby born on 1 January, on %s, %d °C is %s', (date, temperature, level) => {
  expect(judgeTemperature(baby, taken(date, temperature))?.level).toBe(level);
});

test('100.4 °F is critical for a newborn', () => {
  expect(judgeTemperature(baby, taken('2027-01-10', 100.4, { temperatureUnit: '°F' })).level).toBe('critical');
});

test('a preterm baby keeps the newborn limits until three months corrected', () => {
  expect(judgeTemperature({ ...baby, dueDate: '2027-03-01' }, taken('2027-05-01', 38)).level).toBe('critical');
});

describe('the alert on 10 January', () => {
  test.each([
    ['a warning ends with a reading in range', [taken('2027-01-10', 37.6), taken('2027-01-10', 37)], undefined],
    ['a critical one does not', [taken('2027-01-10', 38.2), taken('2027-01-10', 37)], 38.2],
    ['a critical one ends when acknowledged', [taken('2027-01-10', 38.2, { isAcknowledged: true })], undefined],
    ['an old fever is history', [taken('2027-01-08', 38.2)], undefined],
  ])('%s', (_, readings, temperature) => {
    expect(openTemperatureAlert(baby, readings, localMoment('2027-01-10', '14:00'))?.reading.temperature).toBe(
      temperature,
    );
  });
});
