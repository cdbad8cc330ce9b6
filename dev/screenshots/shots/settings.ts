import { tap } from '../../browser/phone';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'patient', as: 'pregnant', path: '/settings' },
  { name: 'profile', as: 'pregnant', path: '/settings/profile' },
  { name: 'units', as: 'pregnant', path: '/settings/units' },
  { name: 'appearance', as: 'pregnant', path: '/settings', act: (page) => tap(page, /Appearance/) },
  { name: 'sign-out', as: 'pregnant', path: '/settings', act: (page) => tap(page, 'Sign out') },
];
