import { formatCoordinates } from '@halewise/core/geo/coordinates';
import { control, tap, type } from '../../browser/phone';
import { PAVILION, toiletId } from '../../demo/toilet-places';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const PAGE = `/toilets/${PAVILION.id}`;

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
  { name: 'toilet', as: 'mother', path: PAGE },
  { name: 'toilet-unknown', as: 'mother', path: `/toilets/${toiletId('Fountain square')}` },
  { name: 'rate', as: 'mother', path: `${PAGE}/rate`, act: (page) => tap(page, '4 stars') },
  { name: 'correct', as: 'mother', path: `${PAGE}/edit` },
  {
    name: 'add',
    as: 'mother',
    path: '/toilets/new',
    async act(page) {
      await tap(page, /Place on the map/);
      await tap(page, 'Coordinates');
      await type(page, 'Latitude and longitude', formatCoordinates(PAVILION));
      await tap(page, 'Use this place');
      await control(page, 'See that toilet').waitFor();
    },
  },
  {
    name: 'report',
    as: 'mother',
    path: PAGE,
    async act(page) {
      await tap(page, 'Report this toilet');
      await tap(page, 'Wrong details');
    },
  },
];
