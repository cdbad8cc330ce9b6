import { expect, test } from 'vitest';
import { routeOf } from './label-routes';

test.each([
  [['AURICULAR (OTIC)'], 'otic'],
  [['INTRA-AMNIOTIC'], 'other'],
  [['TOPICAL', 'ORAL'], 'oral'],
])('a label for %j counts as %s', (labelRoutes, route) => {
  expect(routeOf(labelRoutes)).toBe(route);
});
