import { control, tap, type } from '../../browser/phone';
import { toiletId } from '../../demo/toilet-places';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const PAVILION = `/toilets/${toiletId('Park gate pavilion')}`;

export const shots: Shot[] = [
  { name: 'map', as: 'mother', path: '/toilets' },
  { name: 'cluster', as: 'mother', path: '/toilets', act: (page) => tap(page, '3 toilets here') },
  {
    name: 'list',
    as: 'mother',
    path: '/toilets',
    async act(page) {
      await tap(page, 'Show list');
      await tap(page, 'Free');
    },
  },
  {
    name: 'empty',
    as: 'mother',
    path: '/toilets',
    act: openStaged('/toilets', { '/toilets': () => ({ items: [], nextCursor: null }) }),
  },
  {
    name: 'offline',
    as: 'mother',
    path: '/toilets',
    async act(page, apiUrl) {
      await page.route(`${apiUrl}/toilets?*`, (route) => route.abort());
      await tap(page, 'Free');
      await control(page, 'Try again').waitFor();
    },
  },
  { name: 'toilet', as: 'mother', path: PAVILION },
  { name: 'toilet-unknown', as: 'mother', path: `/toilets/${toiletId('Fountain square')}` },
  { name: 'rate', as: 'mother', path: `${PAVILION}/rate`, act: (page) => tap(page, '4 stars') },
  { name: 'correct', as: 'mother', path: `${PAVILION}/edit` },
  {
    name: 'add',
    as: 'mother',
    path: '/toilets/new',
    async act(page) {
      await tap(page, /Place on the map/);
      await tap(page, 'Coordinates');
      await type(page, 'Latitude and longitude', '-34.8918, -56.1604');
      await tap(page, 'Use this place');
      await control(page, 'See that toilet').waitFor();
    },
  },
  {
    name: 'report',
    as: 'mother',
    path: PAVILION,
    async act(page) {
      await tap(page, 'Report this toilet');
      await tap(page, 'Wrong details');
    },
  },
];
