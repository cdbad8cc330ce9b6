import { expect, test } from 'vitest';
import { advisedGainAt, advisedTotalGain, gainStanding } from './weight-gain';

test.each([
  [73.6, 1, [12.5, 18]],
  [74, 1, [11.5, 16]],
  [99.6, 1, [11.5, 16]],
  [100, 1, [7, 11.5]],
  [120, 1, [5, 9]],
  [73.6, 2, null],
  [74, 2, [17, 25]],
  [100, 2, [14, 23]],
  [120, 2, [11, 19]],
  [80, 3, null],
])('at 200 cm and %d kg, expecting %i, the advised gain is %j', (startWeightKg, expectedBabies, total) => {
  expect(advisedTotalGain({ heightCm: 200, startWeightKg, expectedBabies })).toEqual(total);
});

test('no gain is advised without a height', () => {
  expect(advisedTotalGain({ startWeightKg: 60 })).toBeNull();
});

test.each([
  [0, [0, 0]],
  [13, [0.5, 2]],
  [40, [11.5, 16]],
  [42, [11.5, 16]],
])('by week %i the band is %j', (week, band) => {
  expect(advisedGainAt([11.5, 16], week)).toEqual(band);
});

test.each([
  [9, -1, 'early'],
  [40, 11.4, 'below'],
  [40, 11.5, 'within'],
  [40, 16.1, 'above'],
])('in week %i a gain of %d kg is %s', (week, gainKg, standing) => {
  expect(gainStanding([11.5, 16], week, gainKg)).toBe(standing);
});
