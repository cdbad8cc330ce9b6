import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'pregnant', as: 'pregnant', path: '/home' },
  { name: 'medicines', as: 'chronic', path: '/home' },
  { name: 'baby', as: 'mother', path: '/home' },
  { name: 'empty', as: 'empty', path: '/home' },
  { name: 'not-found', as: 'empty', path: '/nowhere' },
];
