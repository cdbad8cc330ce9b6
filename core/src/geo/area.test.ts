import { expect, test } from 'vitest';
import { areaAround, isElsewhere, pointBetween } from './area';
import { areaSeenBy, cameraOn } from './camera';

const TOWN = { lat: -34.892, lng: -56.16, radius: 1000 };
const FRAME = { width: 400, height: 500, top: 150, bottom: 30 };

test('an area around one point shows a few streets', () => {
  expect(areaAround({ lat: 10, lng: 20 })).toEqual({ lat: 10, lng: 20, radius: 300 });
});

test('an area around points on both sides of the date line stays small', () => {
  expect(areaAround({ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }).radius).toBeCloseTo(1279, 0);
});

test('a marker crosses the date line by the short way', () => {
  expect(pointBetween({ lat: 0, lng: 179 }, { lat: 4, lng: -179 }, 0.75)).toEqual({ lat: 3, lng: -179.5 });
});

test.each([
  ['nudged', { lat: -34.893 }, false],
  ['dragged', { lat: -34.9 }, true],
  ['zoomed out', { radius: 2000 }, true],
  ['zoomed in', { radius: 500 }, true],
])('whether a map that was %s shows somewhere else', (_, change, expected) => {
  expect(isElsewhere({ ...TOWN, ...change }, TOWN)).toBe(expected);
});

test('a camera fits an area between the controls and the sheet', () => {
  expect(cameraOn(TOWN, FRAME)).toEqual({ lat: expect.closeTo(-34.8886, 4), lng: -56.16, metresPerPoint: 6.25 });
});

test('a camera sees the area that it was put on', () => {
  expect(areaSeenBy(cameraOn(TOWN, FRAME), FRAME)).toEqual({ ...TOWN, lat: expect.closeTo(TOWN.lat, 9) });
});
