import { describe, expect, test } from 'vitest';
import { judgeReading, levelOf, warningLimits } from './judge';
import { loosensCritical } from './limits';
import { UNITS } from './measures';

const adult = { ageMonths: 400, isMaternal: false, thresholds: [] };
const mother = { ...adult, isMaternal: true };
const aged = (ageMonths) => ({ ...adult, ageMonths });
const single = (type, value1, unit = UNITS[type][0]) => ({ type, value1, unit });
const pressure = (value1, value2) => ({ type: 'bp', unit: 'mmHg', value1, value2 });

describe('an adult', () => {
  // prettier-ignore
  test.each([
    ['hr', 39, 'critical'], ['hr', 40, 'warn'], ['hr', 49, 'warn'], ['hr', 50, 'none'],
    ['hr', 110, 'none'], ['hr', 111, 'warn'], ['hr', 130, 'warn'], ['hr', 131, 'critical'],
    ['spo2', 89, 'critical'], ['spo2', 90, 'warn'], ['spo2', 93, 'warn'], ['spo2', 94, 'none'],
    ['temp', 34.9, 'critical'], ['temp', 35, 'none'], ['temp', 37.9, 'none'],
    ['temp', 38, 'warn'], ['temp', 39.4, 'warn'], ['temp', 39.5, 'critical'],
    ['resp', 8, 'critical'], ['resp', 9, 'warn'], ['resp', 11, 'warn'], ['resp', 12, 'none'],
    ['resp', 20, 'none'], ['resp', 21, 'warn'], ['resp', 24, 'warn'], ['resp', 25, 'critical'],
    ['glucose', 53, 'critical'], ['glucose', 54, 'warn'], ['glucose', 69, 'warn'], ['glucose', 70, 'none'],
    ['glucose', 250, 'none'], ['glucose', 251, 'warn'], ['glucose', 300, 'warn'], ['glucose', 301, 'critical'],
  ])('with %s %d is at level %s', (type, value, level) => {
    expect(levelOf(single(type, value), adult)).toBe(level);
  });

  // prettier-ignore
  test.each([
    [65, 40, 'critical'], [79, 50, 'critical'], [80, 50, 'warn'], [89, 60, 'warn'], [90, 60, 'none'],
    [139, 89, 'none'], [140, 80, 'warn'], [179, 80, 'warn'], [180, 80, 'critical'],
    [130, 90, 'warn'], [135, 119, 'warn'], [135, 120, 'critical'],
  ])('with a pressure of %i/%i is at level %s', (upper, lower, level) => {
    expect(levelOf(pressure(upper, lower), adult)).toBe(level);
  });

  // prettier-ignore
  test.each([
    ['temp', 100.3, '°F', 'none'], ['temp', 100.4, '°F', 'warn'], ['temp', 103.1, '°F', 'critical'],
    ['glucose', 3.9, 'mmol/L', 'none'], ['glucose', 3.8, 'mmol/L', 'warn'],
    ['glucose', 3.0, 'mmol/L', 'warn'], ['glucose', 2.9, 'mmol/L', 'critical'],
    ['glucose', 13.9, 'mmol/L', 'none'], ['glucose', 14.0, 'mmol/L', 'warn'], ['glucose', 16.7, 'mmol/L', 'critical'],
  ])('with %s %d %s is at level %s', (type, value, unit, level) => {
    expect(levelOf(single(type, value, unit), adult)).toBe(level);
  });

  test('is told of the worst limit crossed', () => {
    expect(judgeReading(pressure(150, 121), adult)).toEqual({
      level: 'critical',
      measure: 'diastolic',
      direction: 'high',
      limit: 120,
    });
  });
});

describe('a child', () => {
  // prettier-ignore
  test.each([
    [0, 'hr', 59, 'critical'], [0, 'hr', 60, 'warn'], [0, 'hr', 109, 'warn'], [0, 'hr', 110, 'none'],
    [11, 'hr', 180, 'none'], [11, 'hr', 181, 'warn'], [11, 'hr', 220, 'warn'], [11, 'hr', 221, 'critical'],
    [12, 'hr', 99, 'warn'], [12, 'hr', 100, 'none'], [12, 'hr', 170, 'none'], [12, 'hr', 171, 'warn'],
    [12, 'hr', 180, 'warn'], [12, 'hr', 181, 'critical'], [59, 'hr', 59, 'critical'], [60, 'hr', 59, 'warn'],
    [24, 'hr', 89, 'warn'], [24, 'hr', 90, 'none'], [24, 'hr', 160, 'none'], [24, 'hr', 161, 'warn'],
    [60, 'hr', 69, 'warn'], [60, 'hr', 70, 'none'], [60, 'hr', 140, 'none'], [60, 'hr', 141, 'warn'],
    [120, 'hr', 59, 'warn'], [120, 'hr', 60, 'none'], [120, 'hr', 120, 'none'], [120, 'hr', 121, 'warn'],
    [120, 'hr', 39, 'critical'], [120, 'hr', 40, 'warn'], [143, 'hr', 131, 'warn'], [144, 'hr', 131, 'critical'],
    [0, 'resp', 24, 'warn'], [0, 'resp', 25, 'none'], [0, 'resp', 59, 'none'], [0, 'resp', 60, 'critical'],
    [12, 'resp', 19, 'warn'], [12, 'resp', 20, 'none'], [12, 'resp', 49, 'none'], [12, 'resp', 50, 'critical'],
    [24, 'resp', 17, 'warn'], [24, 'resp', 18, 'none'], [24, 'resp', 40, 'none'], [24, 'resp', 41, 'warn'],
    [35, 'resp', 49, 'warn'], [35, 'resp', 50, 'critical'], [36, 'resp', 39, 'none'], [36, 'resp', 40, 'critical'],
    [60, 'resp', 16, 'warn'], [60, 'resp', 17, 'none'], [60, 'resp', 30, 'none'], [60, 'resp', 31, 'warn'],
    [120, 'resp', 13, 'warn'], [120, 'resp', 14, 'none'], [120, 'resp', 25, 'none'], [120, 'resp', 26, 'warn'],
    [120, 'resp', 8, 'critical'], [120, 'resp', 9, 'warn'], [120, 'resp', 39, 'warn'], [120, 'resp', 40, 'critical'],
    [2, 'temp', 35.4, 'critical'], [2, 'temp', 35.5, 'none'], [2, 'temp', 37.4, 'none'], [2, 'temp', 37.5, 'warn'],
    [2, 'temp', 37.9, 'warn'], [2, 'temp', 38, 'critical'], [3, 'temp', 38, 'warn'], [3, 'spo2', 89, 'critical'],
  ])('of %i months with %s %d is at level %s', (months, type, value, level) => {
    expect(levelOf(single(type, value), aged(months))).toBe(level);
  });

  // prettier-ignore
  test.each([
    [0, 49, 'warn'], [0, 50, 'none'], [0, 100, 'none'], [0, 101, 'warn'],
    [12, 71, 'critical'], [12, 72, 'none'], [12, 105, 'none'], [12, 106, 'warn'],
    [60, 79, 'critical'], [60, 80, 'none'], [60, 110, 'none'], [60, 111, 'warn'],
    [120, 89, 'critical'], [120, 90, 'none'], [120, 120, 'none'], [120, 121, 'warn'],
    [120, 179, 'warn'], [120, 180, 'critical'],
  ])('of %i months with an upper pressure of %i is at level %s', (months, upper, level) => {
    expect(levelOf(pressure(upper, 30), aged(months))).toBe(level);
  });
});

describe('in pregnancy', () => {
  // prettier-ignore
  test.each([
    [139, 89, 'none'], [140, 80, 'warn'], [130, 90, 'warn'],
    [159, 109, 'warn'], [160, 80, 'critical'], [150, 110, 'critical'],
  ])('a pressure of %i/%i is at level %s', (upper, lower, level) => {
    expect(levelOf(pressure(upper, lower), mother)).toBe(level);
  });

  // prettier-ignore
  test.each([[91, 'critical'], [92, 'warn'], [94, 'warn'], [95, 'none']])('oxygen of %i is at level %s', (value, level) => {
    expect(levelOf(single('spo2', value), mother)).toBe(level);
  });

  // prettier-ignore
  test.each([
    ['hr', 49, 'warn'], ['hr', 50, 'none'], ['hr', 120, 'none'], ['hr', 121, 'warn'], ['temp', 37.9, 'none'],
    ['resp', 9, 'warn'], ['resp', 10, 'none'], ['resp', 30, 'none'], ['resp', 31, 'warn'], ['temp', 38, 'warn'],
  ])('%s %d is at level %s however loose her own thresholds are', (type, value, level) => {
    const thresholds = [{ type, critLow: 1, warnLow: 2, warnHigh: 200, critHigh: 201 }];

    expect(levelOf(single(type, value), { ...mother, thresholds })).toBe(level);
  });

  test('a raised pressure with signs of pre-eclampsia is critical', () => {
    expect(levelOf({ ...pressure(144, 92), hasPreEclampsiaSigns: true }, mother)).toBe('critical');
  });

  test('the maternal limits never lower a level', () => {
    expect(levelOf(single('resp', 25), mother)).toBe('critical');
  });

  test('a chart shows the tighter of the two warning limits', () => {
    expect(warningLimits('spo2', mother)).toEqual([95]);
  });
});

describe('a personal threshold', () => {
  const athlete = { ...adult, thresholds: [{ type: 'hr', warnLow: 42 }] };

  test('overrides its own field', () => {
    expect(levelOf(single('hr', 45), athlete)).toBe('none');
  });

  test('leaves the other fields at their defaults', () => {
    expect(levelOf(single('hr', 39), athlete)).toBe('critical');
  });

  test.each([
    [{ critLow: 39, critHigh: 130 }, true],
    [{ critLow: 40, critHigh: 131 }, true],
    [{ critLow: 41, critHigh: 129 }, false],
  ])('of %j loosens the critical limits of 40 and 130: %s', (after, loosens) => {
    expect(loosensCritical({ critLow: 40, critHigh: 130 }, after)).toBe(loosens);
  });
});
