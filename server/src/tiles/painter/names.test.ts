import { expect, test } from 'vitest';
import { roomForNames } from './name-room';
import { placementsAlong } from './stretches';

const line = (...spots) => spots.map(([x, y]) => ({ x, y }));

test('a name lies along short pieces of a street that meet', () => {
  expect(placementsAlong([line([40, 0], [80, 0]), line([0, 0], [40, 0])], 70)).toEqual([{ x: 40, y: 0, angle: 0 }]);
});

test('a name does not go round a corner', () => {
  expect(placementsAlong([line([0, 0], [60, 0], [60, 60])], 70)).toEqual([]);
});

test('a name on a street drawn from east to west is not upside down', () => {
  expect(placementsAlong([line([60, 60], [0, 0])], 70)[0].angle).toBeCloseTo(Math.PI / 4);
});

test.each([
  ['crosses another', 'Goes', { x: 100, y: 100, angle: Math.PI / 2 }, false],
  ['is cut by the edge', 'Goes', { x: 240, y: 200, angle: 0 }, false],
  ['repeats close by', 'Colonia', { x: 100, y: 200, angle: 0 }, false],
  ['stands clear', 'Goes', { x: 100, y: 200, angle: 0 }, true],
])('whether there is room for a name that %s', (_, name, placement, expected) => {
  const claimRoom = roomForNames(256);
  claimRoom('Colonia', { x: 100, y: 100, angle: 0 }, 60);

  expect(claimRoom(name, placement, 60)).toBe(expected);
});
