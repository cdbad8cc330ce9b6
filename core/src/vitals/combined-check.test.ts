import { expect, test } from 'vitest';
import { combinedCheck } from './combined-check';
import { UNITS } from './measures';
import { scoreNews2 } from './news2';

const adult = { ageMonths: 400, isMaternal: false, thresholds: [] };
const onAir = { alert: true, onOxygen: false, spo2Scale: 1 };
const usual = { resp: [16], spo2: [98], bp: [120, 80], hr: [70], temp: [36.8] };

function check(set, { answers = onAir, person = adult } = {}) {
  const readings = Object.entries(set).map(([type, [value1, value2]]) => ({
    type,
    value1,
    value2,
    unit: UNITS[type][0],
  }));
  return combinedCheck(readings, answers, person);
}

// prettier-ignore
test.each([
  ['resp', 8, 3], ['resp', 9, 1], ['resp', 11, 1], ['resp', 12, 0],
  ['resp', 20, 0], ['resp', 21, 2], ['resp', 24, 2], ['resp', 25, 3],
  ['spo2', 91, 3], ['spo2', 92, 2], ['spo2', 93, 2], ['spo2', 94, 1], ['spo2', 95, 1], ['spo2', 96, 0],
  ['systolic', 90, 3], ['systolic', 91, 2], ['systolic', 100, 2], ['systolic', 101, 1],
  ['systolic', 110, 1], ['systolic', 111, 0], ['systolic', 219, 0], ['systolic', 220, 3],
  ['pulse', 40, 3], ['pulse', 41, 1], ['pulse', 50, 1], ['pulse', 51, 0], ['pulse', 90, 0],
  ['pulse', 91, 1], ['pulse', 110, 1], ['pulse', 111, 2], ['pulse', 130, 2], ['pulse', 131, 3],
  ['tempC', 35, 3], ['tempC', 35.1, 1], ['tempC', 36, 1], ['tempC', 36.1, 0],
  ['tempC', 38, 0], ['tempC', 38.1, 1], ['tempC', 39, 1], ['tempC', 39.1, 2],
  ['onOxygen', true, 2], ['alert', false, 3],
])('%s of %s scores %i', (part, value, points) => {
  expect(scoreNews2({ [part]: value }).total).toBe(points);
});

// prettier-ignore
test.each([
  [83, false, 3], [84, false, 2], [85, false, 2], [86, false, 1], [87, false, 1], [88, false, 0], [99, false, 0],
  [92, true, 2], [93, true, 3], [94, true, 3], [95, true, 4], [96, true, 4], [97, true, 5],
])('on scale 2, %i%% with oxygen %s scores %i', (spo2, onOxygen, total) => {
  expect(scoreNews2({ spo2, onOxygen, spo2Scale: 2 }).total).toBe(total);
});

test('a set with no critical reading can still be an emergency', () => {
  const result = check({ hr: [110], spo2: [94], bp: [91, 60], temp: [35.5], resp: [24] });

  expect(result).toMatchObject({ nextStep: 'emergency', score: { total: 7 } });
});

test('200/125 scores nothing and is still an emergency', () => {
  expect(check({ ...usual, bp: [200, 125] })).toMatchObject({ nextStep: 'emergency', score: { total: 0 } });
});

test('a full set in range is settled', () => {
  expect(check(usual).nextStep).toBe('settled');
});

test('a partial set in range gives no reassurance', () => {
  expect(check({ hr: [70] })).toMatchObject({ nextStep: 'incomplete', score: { isPartial: true } });
});

test('new confusion is an emergency by itself', () => {
  expect(check({}, { answers: { ...onAir, alert: false } }).nextStep).toBe('emergency');
});

test.each([
  ['under 16', { ...adult, ageMonths: 191 }],
  ['in pregnancy', { ...adult, isMaternal: true }],
])('there is no score %s', (_who, person) => {
  expect(check(usual, { person })).toEqual({ nextStep: 'unscored', score: null });
});
