import { tap } from '../../browser/phone';
import type { Shot } from '../shot';
import { openStaged } from '../staged-answers';

const REPORTS = '/moderator/reports';
const nothing = (): unknown => ({ items: [], nextCursor: null });

export const shots: Shot[] = [
  { name: 'home', as: 'moderator', path: '/moderator' },
  {
    name: 'home-clear',
    as: 'moderator',
    path: '/moderator',
    act: openStaged('/moderator', { '/reported-items': nothing, '/applications': nothing, '/stuck-jobs': nothing }),
  },
  { name: 'reports', as: 'moderator', path: REPORTS },
  { name: 'reports-hidden', as: 'moderator', path: REPORTS, act: (page) => tap(page, 'Hidden') },
  { name: 'reports-empty', as: 'moderator', path: REPORTS, act: openStaged(REPORTS, { '/reported-items': nothing }) },
  { name: 'hide', as: 'moderator', path: REPORTS, act: (page) => tap(page, /^Hide:/) },
  { name: 'place', as: 'moderator', path: REPORTS, act: (page) => tap(page, /^See the place/) },
  { name: 'log', as: 'moderator', path: '/moderator/log' },
];
