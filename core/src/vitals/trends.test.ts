import { describe, expect, test } from 'vitest';
import { addDays, localMoment } from '../time/calendar';
import { findDrift, usualRange } from './drift';
import { homePressure } from './home-pressure';
import { UNITS } from './measures';
import { summarise, thin } from './summary';

const TODAY = '2027-01-07';
const steady = (days, value) => Array(days).fill(value);

/** One reading a day, the last of them today. */
function daily(type, values, { time = '08:00', ...more } = {}) {
  return values.map((value1, day) => {
    const takenAt = localMoment(addDays(TODAY, day + 1 - values.length), time).toISOString();
    return { type, value1, unit: UNITS[type][0], takenAt, alertLevel: 'none', ...more };
  });
}

describe('drift', () => {
  const pulseDrift = (values, today = TODAY) => findDrift(daily('hr', values), 'hr', today);

  test.each([
    ['one day far above the usual', [86], 1],
    ['two days well above it', [82, 82], 2],
    ['a week a little above it', steady(7, 78), 7],
  ])('is seen in %s', (_case, lately, days) => {
    expect(pulseDrift([...steady(28, 70), ...lately])).toEqual({ type: 'hr', direction: 'up', days });
  });

  test.each([
    ['one day a little above the usual', [82]],
    ['a change in the harmless direction', steady(7, 55)],
  ])('is not seen in %s', (_case, lately) => {
    expect(pulseDrift([...steady(28, 70), ...lately])).toBeNull();
  });

  test('is a fall, for oxygen', () => {
    expect(findDrift(daily('spo2', [...steady(28, 99), 95]), 'spo2', TODAY).direction).toBe('down');
  });

  test('is no longer reported once the readings are stale', () => {
    expect(pulseDrift([...steady(28, 70), 95], '2027-01-11')).toBeNull();
  });

  test('ignores glucose taken after food', () => {
    const readings = [
      ...daily('glucose', steady(28, 90)),
      ...daily('glucose', [200], { time: '14:00', meal: 'one_hour_after' }),
    ];

    expect(findDrift(readings, 'glucose', TODAY)).toBeNull();
  });

  test.each([
    [10, null],
    [11, [62.5, 77.5]],
  ])('after %i days of readings has a usual range of %j', (days, range) => {
    expect(usualRange(daily('hr', steady(days, 70)), 'hr', TODAY)).toEqual(range);
  });
});

describe('the home pressure average', () => {
  const pressures = (uppers, more = {}) => daily('bp', uppers, { value2: 80, ...more });

  test('needs four days', () => {
    expect(homePressure(pressures([130, 130, 130]), TODAY)).toBeNull();
  });

  test('leaves out the first day', () => {
    expect(homePressure(pressures([170, 130, 130, 130]), TODAY).overall.value1).toBe(130);
  });

  test('keeps mornings and evenings apart', () => {
    const week = [...pressures(steady(4, 140)), ...pressures(steady(4, 120), { time: '20:00' })];

    expect(homePressure(week, TODAY)).toMatchObject({ mornings: { value1: 140 }, evenings: { value1: 120 } });
  });

  test.each([
    [134, 84, false],
    [135, 84, true],
    [134, 85, true],
  ])('of %i/%i is raised: %s', (upper, value2, isRaised) => {
    expect(homePressure(pressures(steady(7, upper), { value2 }), TODAY).isRaised).toBe(isRaised);
  });
});

describe('a long history', () => {
  const years = daily('hr', [...steady(3000, 70), 45, ...steady(3000, 70), 150, ...steady(3998, 70)]);

  test('is thinned to what a chart can draw', () => {
    expect(thin(years, 50).length).toBeLessThan(200);
  });

  test('keeps both extremes when thinned', () => {
    expect(thin(years, 50).map(({ value1 }) => value1)).toEqual(expect.arrayContaining([45, 150]));
  });

  test('keeps a critical reading that is no extreme', () => {
    const critical = { ...years[5000], alertLevel: 'critical' };

    expect(thin(years.with(5000, critical), 50)).toContain(critical);
  });
});

describe('a summary', () => {
  test('is made across units', () => {
    const mixed = [...daily('temp', [36]), ...daily('temp', [100.4], { unit: '°F' })];

    expect(summarise(mixed, '°C')).toMatchObject({
      lowest: { value1: 36 },
      average: { value1: 37 },
      highest: { value1: 38 },
    });
  });

  test('gives a lone 101 °F as its own average', () => {
    expect(summarise(daily('temp', [101], { unit: '°F' }), '°F').average.value1).toBe(101);
  });
});
